import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {radius, space} from '../../styles/measures';
import {palette} from '../../styles/palette';
import RoundButton from '../buttons/RoundButton';
import {useAndroidBack} from '../layout/useAndroidBack';
import {useScreen} from '../layout/useScreen';
import Icon from '../pictures/Icon';
import Copy from '../text/Copy';

/** Goes in a Page's `popup`. It is not a native modal, so that time-up can cover it. */
export default function Popup({title, icon, onClose, testID, children}) {
  const {t} = useLanguage();
  const {insets, hasLargeText} = useScreen();
  useAndroidBack(onClose);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View
        aria-label={title}
        aria-modal
        role="dialog"
        style={[
          styles.sheet,
          {
            marginTop: insets.top + space.m,
            marginBottom: insets.bottom + space.m,
          },
        ]}
        testID={testID}>
        <View style={[arrange.row, styles.heading]}>
          {!hasLargeText && <Icon name={icon} size={26} />}
          <Copy
            role="heading"
            style={arrange.fill}
            variant={hasLargeText ? 'tag' : 'head'}>
            {title}
          </Copy>
          <RoundButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
            testID={`${testID}.close`}
            tone="inset"
          />
        </View>
        <ScrollView
          contentContainerStyle={styles.body}
          keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    backgroundColor: palette.scrim,
    justifyContent: 'center',
    paddingHorizontal: space.l,
  },
  sheet: {
    backgroundColor: palette.wall,
    borderRadius: radius.sheet,
    flexShrink: 1,
    maxWidth: 420,
    overflow: 'hidden',
    width: '100%',
  },
  heading: {backgroundColor: palette.linen, padding: space.m, paddingLeft: 20},
  body: {gap: space.m, padding: space.l},
});
