import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Chips from '../../components/buttons/Chips';
import Settle from '../../components/dragging/Settle';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import Icon from '../../components/pictures/Icon';
import Copy from '../../components/text/Copy';
import MassResponse from '../../components/text/MassResponse';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';
import {LANGUAGE_NAMES, LOCALES} from '../../logic/localization';
import {arrange} from '../../styles/arrange';
import {radius, space} from '../../styles/measures';
import {palette} from '../../styles/palette';
import {useRehearsal} from './logic';
import Moment from './Moment';
import WalkBar from './WalkBar';

function CardBack({onTurn}) {
  const {t} = useLanguage();
  return (
    <Card
      colour="sapphire"
      onPress={onTurn}
      style={styles.back}
      testID="rehearsal.turn">
      <View style={[arrange.centre, styles.border]}>
        <Icon colour="glow" name="touch-app" size={28} />
        <Copy centred colour="white" variant="smallLabel">
          {t('walk.rehearsal.turn')}
        </Copy>
      </View>
    </Card>
  );
}

function SecondLanguage({chosen, onChoose}) {
  const {t, locale} = useLanguage();
  const others = LOCALES.filter(id => id !== locale).map(id => ({
    id,
    text: LANGUAGE_NAMES[id],
  }));
  return (
    <View style={styles.languages}>
      <Copy colour="slate" variant="tag">
        {t('walk.rehearsal.alsoIn')}
      </Copy>
      <Chips
        choices={[{id: 'none', text: t('common.no')}, ...others]}
        chosen={chosen ?? 'none'}
        onChoose={id => onChoose(id === 'none' ? undefined : id)}
        testID="rehearsal.alsoIn"
      />
    </View>
  );
}

/** What we say at Mass: see the cue, say the answer, turn the card. */
export default function Rehearsal() {
  const {t} = useLanguage();
  const [alsoIn, setAlsoIn] = useState();
  const {id, number, step, steps, isTurned, isLast, turn, goOn, goBack} =
    useRehearsal();
  const back = <CardBack onTurn={turn} />;
  const faceUpOrDown = answer =>
    isTurned ? <Settle scale={0.85}>{answer}</Settle> : back;
  return (
    <Page testID="rehearsal" title={t('walk.rehearsal.title')}>
      <Column key={id} style={styles.column}>
        <Moment id={id} step={step} />
        <MassResponse alsoIn={alsoIn} id={id} wrapAnswer={faceUpOrDown} />
        <SecondLanguage chosen={alsoIn} onChoose={setAlsoIn} />
      </Column>
      <WalkBar
        caption={t('common.outOf', {
          done: number,
          total: library.ids.responses.length,
        })}
        count={steps.length}
        current={steps.indexOf(step)}
        finishText={isLast ? t('common.finish') : undefined}
        onNext={goOn}
        onPrevious={goBack}
        testID="rehearsal"
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  column: {flexGrow: 1},
  back: {marginLeft: space.xl, padding: space.s},
  border: {
    borderColor: palette.glow,
    borderRadius: radius.inset,
    borderStyle: 'dotted',
    borderWidth: 2,
    gap: space.xs,
    padding: space.m,
  },
  languages: {gap: space.s, marginTop: 'auto', paddingTop: space.s},
});
