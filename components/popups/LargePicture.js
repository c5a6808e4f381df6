import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space, target} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Tappable from '../buttons/Tappable';
import {toneSurfaces} from '../buttons/tones';
import {useAndroidBack} from '../layout/useAndroidBack';
import {useScreen} from '../layout/useScreen';
import Icon from '../pictures/Icon';
import Picture, {PICTURE_RATIO} from '../pictures/Picture';

/** A window as large as the screen allows. A tap anywhere closes it. */
export default function LargePicture({imageKey, onClose}) {
  const {t} = useLanguage();
  const {width, height} = useScreen();
  useAndroidBack(onClose);
  return (
    <Tappable
      label={t('common.close')}
      onPress={onClose}
      style={[StyleSheet.absoluteFill, arrange.centre, styles.dark]}
      testID="largePicture">
      <Picture
        imageKey={imageKey}
        width={Math.min(
          width - space.s,
          (height - 2 * target.least) / PICTURE_RATIO,
        )}
      />
      <View style={[arrange.centre, toneSurfaces.dark, styles.close]}>
        <Icon colour="linen" name="close" />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  dark: {backgroundColor: palette.vigil, gap: space.l},
  close: {
    borderRadius: target.least / 2,
    height: target.least,
    width: target.least,
  },
});
