import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {target} from '../../styles/measures';
import RoundButton from '../buttons/RoundButton';
import Copy from '../text/Copy';
import HeaderBand from './HeaderBand';
import {useAndroidBack} from './useAndroidBack';
import {useScreen} from './useScreen';

/** The width of an average letter of the title, for choosing a size that fits. */
const LETTER_WIDTH = 12;

function AndroidBack({onBack}) {
  useAndroidBack(onBack);
  return null;
}

export default function Header({title, action, onBack, isDark}) {
  const {t} = useLanguage();
  const navigation = useNavigation();
  const {width, hasLargeText} = useScreen();
  const isLong = title.length * LETTER_WIDTH > width - 3 * target.least;
  const variant = isLong ? 'name' : 'head';
  return (
    <HeaderBand isDark={isDark}>
      {onBack && <AndroidBack onBack={onBack} />}
      <RoundButton
        icon="arrow-back"
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
        testID="header.back"
        tone={isDark ? 'dark' : 'light'}
      />
      <Copy
        centred
        colour={isDark ? 'linen' : 'lead'}
        role="heading"
        style={arrange.fill}
        testID="header.title"
        variant={hasLargeText ? 'tag' : variant}>
        {title}
      </Copy>
      {action ?? (!hasLargeText && <View style={styles.balance} />)}
    </HeaderBand>
  );
}

const styles = StyleSheet.create({balance: {width: target.least}});
