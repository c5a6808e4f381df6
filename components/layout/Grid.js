import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {inRowsOf, range} from '../../logic/lists';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';

/** Equal columns; a short last row keeps its cells' width. */
export default function Grid({columns, gap = space.m, children}) {
  return (
    <View style={{gap}}>
      {inRowsOf(columns, Children.toArray(children)).map((cells, row) => (
        <View key={row} style={[styles.row, {gap}]}>
          {range(columns).map(column => (
            <View key={column} style={arrange.fill}>
              {cells[column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}});
