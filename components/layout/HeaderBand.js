import {StyleSheet, View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {shadow, space} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Backdrop from '../pictures/Backdrop';
import AfterFirstFrame from './AfterFirstFrame';
import {useScreen} from './useScreen';

/** The ledge with its arcade and sill; transparent in the nave. */
export default function HeaderBand({isDark, children}) {
  const {insets, gutter} = useScreen();
  return (
    <View style={!isDark && styles.ledge}>
      {!isDark && (
        <AfterFirstFrame>
          <Backdrop name="arcade" />
        </AfterFirstFrame>
      )}
      <View
        style={[
          arrange.tightRow,
          styles.row,
          {marginTop: insets.top, paddingHorizontal: gutter},
        ]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ledge: {
    ...shadow.rest,
    backgroundColor: palette.ledge,
    borderBottomColor: palette.linen,
    borderBottomWidth: 4,
    zIndex: 1,
  },
  row: {minHeight: 64, paddingVertical: space.xs},
});
