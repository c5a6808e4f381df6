import {View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import {useScreen} from './useScreen';

/** Actions pinned beneath a Column, clear of the home bar. */
export default function Footer({style, children}) {
  const {gutter, insets} = useScreen();
  const padding = {
    paddingHorizontal: gutter,
    paddingTop: space.m,
    paddingBottom: Math.max(space.m, insets.bottom),
  };
  return (
    <View style={[arrange.column, arrange.stack, padding, style]}>
      {children}
    </View>
  );
}
