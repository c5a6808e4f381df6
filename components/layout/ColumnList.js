import {FlatList} from 'react-native';
import {useColumnStyle} from './Column';
import {useScreen} from './useScreen';

/** A Column for long lists. It first draws only the rows that fit, going by `rowHeight`. */
export default function ColumnList({rowHeight, ...listProps}) {
  const {height} = useScreen();
  const rowsInView = Math.max(2, Math.floor(height / rowHeight));
  return (
    <FlatList
      contentContainerStyle={useColumnStyle()}
      initialNumToRender={rowsInView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maxToRenderPerBatch={rowsInView}
      tabIndex={0}
      windowSize={5}
      {...listProps}
    />
  );
}
