import {inRowsOf} from '../../logic/lists';
import ColumnList from './ColumnList';
import Grid from './Grid';

/** A long grid, drawn a row at a time. `renderCell` returns a keyed element. */
export default function GridList({
  items,
  columns,
  gap,
  renderCell,
  ...listProps
}) {
  return (
    <ColumnList
      data={inRowsOf(columns, items)}
      renderItem={({item}) => (
        <Grid columns={columns} gap={gap}>
          {item.map(renderCell)}
        </Grid>
      )}
      {...listProps}
    />
  );
}
