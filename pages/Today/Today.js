import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import QuietButton from '../../components/buttons/QuietButton';
import AfterFirstFrame from '../../components/layout/AfterFirstFrame';
import Column from '../../components/layout/Column';
import {onFirstUse} from '../../components/layout/onFirstUse';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import VerseCard from '../../components/text/VerseCard';
import {library} from '../../data/Library';
import {useLanguage, useToday} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space, widths} from '../../styles/measures';
import SaintOfTheDay from './SaintOfTheDay';
import Season from './Season';
import TodayHeader from './TodayHeader';
import WordCard from './WordCard';

const LanguagePopup = onFirstUse(() =>
  require('../../components/popups/LanguagePopup'),
);
const Tiles = onFirstUse(() => require('./Tiles'));
const WalkCard = onFirstUse(() => require('../Walk/WalkCard'));

export default function Today({navigation}) {
  const {t} = useLanguage();
  const {isWide, hasLargeText} = useScreen();
  const verse = library.verseOn(useToday());
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  const popup = isChoosingLanguage && (
    <LanguagePopup
      onClose={() => setIsChoosingLanguage(false)}
      testID="today.language"
    />
  );
  return (
    <Page popup={popup} testID="today">
      <TodayHeader onLanguage={() => setIsChoosingLanguage(true)} />
      <Column style={isWide && styles.wide}>
        {hasLargeText && <Season />}
        <View style={isWide ? styles.spread : arrange.stack}>
          <View style={[arrange.stack, isWide && arrange.fill]}>
            <SaintOfTheDay />
          </View>
          <View style={[arrange.stack, isWide && styles.side]}>
            <WordCard />
            <VerseCard
              heading={t('today.verse')}
              reference={verse.ref}
              testID="today.verse"
              text={verse.text}
            />
            {isWide && <WalkCard testID="today.walk" />}
          </View>
        </View>
        <AfterFirstFrame>
          <Tiles />
          <QuietButton
            onPress={() => navigation.navigate('About')}
            testID="today.about"
            text={t('about.title')}
          />
        </AfterFirstFrame>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  wide: {maxWidth: widths.most},
  spread: {
    flexDirection: 'row',
    gap: space.xl,
    marginBottom: space.m,
  },
  side: {flex: 1, justifyContent: 'space-between'},
});
