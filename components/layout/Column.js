import {ScrollView} from 'react-native';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import {useScreen} from './useScreen';

/** The content style of a centred, scrolling column, for lists as well. */
export function useColumnStyle() {
  const {gutter, insets} = useScreen();
  return [
    arrange.column,
    arrange.stack,
    {
      paddingHorizontal: gutter,
      paddingTop: space.l,
      paddingBottom: space.l + insets.bottom,
    },
  ];
}

export default function Column({style, ...scrollProps}) {
  return (
    <ScrollView
      contentContainerStyle={[useColumnStyle(), style]}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      {...scrollProps}
    />
  );
}
