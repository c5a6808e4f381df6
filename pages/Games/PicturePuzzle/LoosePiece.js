import {useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {DragContext} from '../../../components/dragging/context';
import Draggable from '../../../components/dragging/Draggable';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {palette} from '../../../styles/palette';
import Arrival from './Arrival';
import Fragment from './Fragment';

export const CORNER = 10;

/** A piece with a pale rim, which thickens to gold while it is held or aimed at. */
export default function LoosePiece({frameStyle, hinted, ...placed}) {
  const {t} = useLanguage();
  const {heldId, overId} = useContext(DragContext);
  const {cut, piece, cell} = placed;
  const where = index => {
    const {row, column} = cut.placeOf(index);
    return t('games.picture-puzzle.cell', {row: row + 1, column: column + 1});
  };
  const isHeld = heldId === piece;
  return (
    <Draggable
      frameStyle={frameStyle}
      id={piece}
      // A screen reader tells where a piece belongs, in place of the picture.
      label={t('games.picture-puzzle.piece', {
        here: where(cell),
        home: where(piece),
      })}
      style={styles.bare}
      testID={`puzzle.piece.${piece}`}
      heldStyle={styles.lifted}>
      <Arrival {...placed}>
        <View style={styles.glass}>
          <Fragment cut={cut} piece={piece} style={styles.rounded} />
          <View
            style={[
              arrange.backdrop,
              styles.rim,
              [piece, cell].includes(hinted) && styles.pointedOut,
              (isHeld || overId === piece) && styles.lit,
            ]}
          />
        </View>
      </Arrival>
    </Draggable>
  );
}

const styles = StyleSheet.create({
  bare: {
    backgroundColor: 'transparent',
    borderWidth: 0,
    boxShadow: 'none',
    flex: 1,
  },
  lifted: {transform: [{rotate: '-4deg'}, {scale: 0.94}]},
  glass: {flex: 1, margin: 2},
  rounded: {backgroundColor: palette.stone, borderRadius: CORNER},
  rim: {borderColor: palette.vellum, borderRadius: CORNER, borderWidth: 2},
  pointedOut: {borderColor: palette.amber, borderWidth: 5},
  lit: {
    borderColor: palette.amber,
    borderWidth: 5,
    boxShadow: `0px 0px 12px 3px ${palette.glow}`,
  },
});
