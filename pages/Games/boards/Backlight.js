import {StyleSheet} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import {arrange} from '../../../styles/arrange';
import {palette} from '../../../styles/palette';

/** Light that comes through the arched window, `width` wide, that follows it. */
export default function Backlight({width}) {
  const arch = {borderTopLeftRadius: width, borderTopRightRadius: width};
  return <Settle scale={0.6} style={[arrange.backdrop, styles.light, arch]} />;
}

const styles = StyleSheet.create({
  light: {
    backgroundColor: `${palette.glow}99`,
    boxShadow: `0px 0px 18px 6px ${palette.glow}99`,
  },
});
