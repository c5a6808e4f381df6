import {StyleSheet, View} from 'react-native';
import RowCard from '../../components/buttons/RowCard';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import Icon from '../../components/pictures/Icon';
import Initial from '../../components/pictures/Initial';
import Pane from '../../components/pictures/Pane';
import Copy from '../../components/text/Copy';
import VerseCard from '../../components/text/VerseCard';
import {library} from '../../data/Library';
import {useLanguage, useToday} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {radius, space} from '../../styles/measures';
import {palette} from '../../styles/palette';

const HERO_LETTER_WIDTH = 26;

/** Stressed syllables are written in capitals. */
function Syllables({text}) {
  const {t} = useLanguage();
  const syllable = (sound, i) => {
    const isStressed = sound === sound.toUpperCase();
    return (
      <View key={i} style={[styles.syllable, isStressed && styles.stressed]}>
        <Copy colour={isStressed ? 'white' : 'violet'} variant="label">
          {sound}
        </Copy>
      </View>
    );
  };
  return (
    <View
      accessible
      aria-label={t('word.sayIt', {sounds: text.toLowerCase()})}
      role="img"
      style={[arrange.wrappingRow, styles.words]}
      testID="word.pronunciation">
      {text.split(' ').map((word, i) => (
        <View key={i} style={[arrange.wrappingRow, styles.word]}>
          {word.split('-').map(syllable)}
        </View>
      ))}
    </View>
  );
}

export default function Word({
  route: {
    params: {day},
  },
  navigation,
}) {
  const {t, locale, formatDate} = useLanguage();
  const {columnWidth, hasLargeText} = useScreen();
  const isToday = day === useToday();
  const word = library.wordOn(day);
  const term = word.term[locale];
  return (
    <Page
      testID="word"
      title={isToday ? t('word.title') : formatDate(day, 'feast')}>
      <Column>
        <Card style={[arrange.centredStack, styles.meaning]}>
          <View style={styles.initial}>
            <Initial letters={term[0]} width={108} />
          </View>
          <Copy
            centred
            role="heading"
            testID="word.term"
            variant={
              term.length * HERO_LETTER_WIDTH < columnWidth ? 'hero' : 'title'
            }>
            {term}
          </Copy>
          <Syllables text={word.pronunciation[locale]} />
          <Copy centred testID="word.meaning">
            {word.meaning[locale]}
          </Copy>
        </Card>
        <VerseCard
          heading={t('common.inTheBible')}
          reference={word.verseRef}
          testID="word.verse"
          text={word.verseText}
        />
        <Card colour="nave" style={arrange.row}>
          {!hasLargeText && <Pane emblem={word.emblem} hue="amber" size={68} />}
          <View style={arrange.fill}>
            <Copy colour="glow" variant="tag">
              {t('word.atMass')}
            </Copy>
            <Copy colour="linen" testID="word.massTip" variant="note">
              {word.massTip[locale]}
            </Copy>
          </View>
        </Card>
        <RowCard
          onPress={() => navigation.navigate('WordArchive', {}, {pop: true})}
          picture={<Icon name="history" size={28} />}
          testID="word.archive">
          <Copy colour="pine" variant="label">
            {t('word.archive')}
          </Copy>
        </RowCard>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  meaning: {marginTop: 76},
  initial: {marginBottom: -space.s, marginTop: -92},
  words: {columnGap: space.xl, maxWidth: '100%'},
  word: {flexShrink: 1, gap: space.xs},
  syllable: {
    backgroundColor: palette.lilac,
    borderRadius: radius.inset,
    paddingHorizontal: space.m,
    paddingVertical: 6,
  },
  stressed: {backgroundColor: palette.violet},
});
