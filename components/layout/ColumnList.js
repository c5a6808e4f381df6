import {memo} from 'react';
import {FlatList} from 'react-native';
import {useColumnStyle} from './Column';
import {useScreen} from './useScreen';

// Each batch of rows would otherwise redraw all the rows before it.
const Row = memo(({render, item, index}) => render({item, index}));

/** A Column for long lists. It first draws only the rows that fit, going by `rowHeight`. */
export default function ColumnList({rowHeight, renderItem, ...listProps}) {
  const {height} = useScreen();
  const rowsInView = Math.max(2, Math.floor(height / rowHeight));
  return (
    <FlatList
      contentContainerStyle={useColumnStyle()}
      initialNumToRender={rowsInView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maxToRenderPerBatch={rowsInView}
      renderItem={({item, index}) => (
        <Row index={index} item={item} render={renderItem} />
      )}
      tabIndex={0}
      windowSize={5}
      {...listProps}
    />
  );
}
