import {View} from 'react-native';
import Emblem from '../../../components/pictures/Emblem';
import Copy from '../../../components/text/Copy';
import Paragraphs from '../../../components/text/Paragraphs';
import {library} from '../../../data/Library';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import Fold from './Fold';

function Sources({scripture = [], catechism, girm, canon}) {
  const {t, locale} = useLanguage();
  const lines = [
    ...scripture.map(reference => library.cite(reference, locale)),
    catechism && t('lessons.catechism', {paragraphs: catechism}),
    girm && t('walk.sources.girm', {paragraphs: girm}),
    canon && t('walk.sources.canon', {paragraphs: canon}),
  ];
  return (
    <View>
      <Copy colour="slate" variant="tag">
        {t('walk.sources.title')}
      </Copy>
      <Copy colour="slate" variant="caption">
        {lines.filter(Boolean).join('\n')}
      </Copy>
    </View>
  );
}

function WhatIf({cards}) {
  const {t, locale} = useLanguage();
  return (
    <>
      <View style={arrange.row}>
        <Emblem name="quiz" size={40} />
        <Copy role="heading" variant="head">
          {t('walk.whatIf')}
        </Copy>
      </View>
      {cards.map(({id, question, answer}) => (
        <Fold
          colour="honey"
          key={id}
          testID={`walkStep.whatIf.${id}`}
          title={question[locale]}
          variant="smallLabel">
          <Copy>{answer[locale]}</Copy>
        </Fold>
      ))}
    </>
  );
}

/** What is folded away beneath a step's activity. */
export default function Afterwards({step}) {
  const {t, locale} = useLanguage();
  return (
    <>
      {step.whatIf && <WhatIf cards={step.whatIf} />}
      <Fold
        colour="vellum"
        emblem="book"
        testID="walkStep.deeper"
        title={t('walk.deeper')}>
        <Paragraphs text={step.deeper[locale]} variant="body" />
      </Fold>
      <Fold
        colour="vellum"
        emblem="family"
        testID="walkStep.talk"
        title={t('walk.talk')}>
        <Copy>{step.talk[locale]}</Copy>
        <Sources {...step.sources} />
      </Fold>
    </>
  );
}
