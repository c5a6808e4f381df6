import {View} from 'react-native';
import {arrange} from '../../styles/arrange';

/** Keeps its children's state while hiding them from keyboards and screen readers. */
export default function Covered({isCovered, children}) {
  return (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      inert={isCovered}
      style={arrange.fill}>
      {children}
    </View>
  );
}
