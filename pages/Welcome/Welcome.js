import {StyleSheet, View} from 'react-native';
import PillButton from '../../components/buttons/PillButton';
import RowCard from '../../components/buttons/RowCard';
import NaveMessage from '../../components/layout/NaveMessage';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import Icon from '../../components/pictures/Icon';
import Initial from '../../components/pictures/Initial';
import Copy from '../../components/text/Copy';
import {useActions, useLanguage} from '../../data/Store/hooks';
import {LANGUAGE_NAMES, LOCALES} from '../../logic/localization';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import {palette} from '../../styles/palette';

const GREETINGS = {en: 'Hello!', fr: 'Bonjour\u00a0!', es: '¡Hola!'};
const HUES = {en: 'ruby', fr: 'sapphire', es: 'emerald'};

function LanguageCard({locale, isChosen}) {
  const {chooseLocale} = useActions();
  return (
    <RowCard
      aria-checked={isChosen}
      colour={isChosen ? 'vellum' : 'linen'}
      mark={
        <Icon
          name={isChosen ? 'check-circle' : 'radio-button-unchecked'}
          size={28}
        />
      }
      onPress={() => chooseLocale(locale)}
      picture={
        <Initial hue={HUES[locale]} letters={locale.toUpperCase()} width={40} />
      }
      role="radio"
      style={[styles.language, isChosen && styles.chosen]}
      testID={`welcome.language.${locale}`}>
      <View style={styles.words}>
        <Copy variant="head">{LANGUAGE_NAMES[locale]}</Copy>
        <Copy colour="slate" variant="caption">
          {GREETINGS[locale]}
        </Copy>
      </View>
    </RowCard>
  );
}

export default function Welcome({navigation}) {
  const {t, locale} = useLanguage();
  const {chooseLocale} = useActions();
  const {height, hasLargeText} = useScreen();
  const usualShare = height < 640 ? 0.2 : 0.28;
  function begin() {
    chooseLocale(locale);
    navigation.navigate('PinSetup');
  }
  return (
    <Page isDark testID="welcome">
      <NaveMessage
        drawing="mark"
        share={hasLargeText ? 0.14 : usualShare}
        text={t('welcome.motto')}
        textColour="glow"
        title="Lucerna">
        <View role="radiogroup" style={[arrange.stack, styles.languages]}>
          {LOCALES.map(choice => (
            <LanguageCard
              isChosen={choice === locale}
              key={choice}
              locale={choice}
            />
          ))}
        </View>
        <PillButton
          iconAfter="arrow-forward"
          onPress={begin}
          testID="welcome.begin"
          text={t('welcome.begin')}
          tone="gold"
        />
      </NaveMessage>
    </Page>
  );
}

const styles = StyleSheet.create({
  languages: {marginBottom: space.m},
  language: {
    borderColor: palette.linen,
    borderWidth: 3,
    paddingVertical: space.s,
  },
  chosen: {borderColor: palette.amber},
  words: {
    alignItems: 'baseline',
    columnGap: space.s,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});
