import {StyleSheet, View} from 'react-native';
import Card from '../../../components/layout/Card';
import {useScreen} from '../../../components/layout/useScreen';
import Pane from '../../../components/pictures/Pane';
import Lozenges from '../../../components/readers/Lozenges';
import Copy from '../../../components/text/Copy';
import LampNote from '../../../components/text/LampNote';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';

function lampWords({hinted, hasMissed}, t) {
  if (!hinted) {
    return {text: t('games.word-search.prompt')};
  }
  return {
    lead: hasMissed ? t('question.goodTry') : undefined,
    text: t('games.word-search.start', {word: hinted.letters}),
  };
}

/** How far the hunt has come, with the meaning of a found word or else the lamp's advice. */
export default function HuntNote({hunt}) {
  const {t} = useLanguage();
  const {isWide} = useScreen();
  const {shown, found, words} = hunt;
  return (
    <Card aria-live="polite" colour="vellum" style={styles.note}>
      {isWide && (
        <View style={arrange.centre}>
          <Pane
            emblem={shown?.emblem ?? 'search'}
            hue={shown?.hue ?? 'amber'}
            size={140}
          />
        </View>
      )}
      <View style={[arrange.wrappingRow, styles.heading]}>
        {shown?.isFound ? (
          <View style={[arrange.tightRow, arrange.shrink]}>
            {!isWide && (
              <Pane emblem={shown.emblem} hue={shown.hue} size={36} />
            )}
            <Copy colour={shown.hue} style={arrange.shrink} variant="name">
              {shown.term}
            </Copy>
          </View>
        ) : (
          <Lozenges
            colour="emerald"
            count={words.length}
            current={found.length}
            size={12}
          />
        )}
        <Copy colour="slate" testID="search.count" variant="tag">
          {t('common.outOf', {done: found.length, total: words.length})}
        </Copy>
      </View>
      {shown?.isFound ? (
        <Copy testID="search.meaning" variant="note">
          {shown.meaning}
        </Copy>
      ) : (
        <LampNote testID="search.note" {...lampWords(hunt, t)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: {
    flexGrow: 1,
    gap: space.s,
    justifyContent: 'center',
    padding: space.m,
  },
  heading: {justifyContent: 'space-between'},
});
