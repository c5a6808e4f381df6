import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Tappable from '../../../components/buttons/Tappable';
import {HOME} from '../../../components/dragging/useDrag';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {palette} from '../../../styles/palette';
import Fragment from './Fragment';

const [MARGIN, RIM, CORNER] = [2, 2, 10];

function Glass({cut, piece, isGilded}) {
  return (
    <>
      <Fragment cut={cut} inset={MARGIN + RIM} piece={piece} />
      {isGilded && <View style={[arrange.backdrop, styles.gilding]} />}
    </>
  );
}

/** A piece with a pale rim, which thickens to gold while it is aimed at or hinted. Held, it leaves a hollow. */
export default function LoosePiece({
  cut,
  piece,
  cell,
  isHeld,
  isAimedAt,
  isHinted,
  onPress,
}) {
  const {t} = useLanguage();
  const where = index => {
    const {row, column} = cut.placeOf(index);
    return t('games.picture-puzzle.cell', {row: row + 1, column: column + 1});
  };
  return (
    <Tappable
      aria-checked={isHeld}
      // A screen reader tells where a piece belongs, in place of the picture.
      label={t('games.picture-puzzle.piece', {
        here: where(cell),
        home: where(piece),
      })}
      onPress={onPress}
      role="radio"
      style={[
        styles.piece,
        cut.boxOf(cell, MARGIN),
        isHinted && styles.hinted,
        isHeld ? styles.emptied : isAimedAt && styles.lit,
      ]}
      testID={`puzzle.piece.${piece}`}>
      <Glass cut={cut} isGilded={isAimedAt || isHinted} piece={piece} />
      {isHeld && <View style={[arrange.backdrop, styles.hollow]} />}
    </Tappable>
  );
}

/** The held piece, lifted over the board. It follows a drag that began on it. */
export function LiftedPiece({cut, piece, cell, drag: {grip, offset}}) {
  const {left, top, width, height} = cut.boxOf(cell);
  const carried = useAnimatedStyle(() => {
    const [across, down] = [grip.get().x - left, grip.get().y - top];
    const isGripped =
      across >= 0 && across < width && down >= 0 && down < height;
    const {x, y} = isGripped ? offset.get() : HOME;
    return {
      transform: [
        {translateX: x},
        {translateY: y},
        {rotate: '-4deg'},
        {scale: 0.94},
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.piece,
        styles.lit,
        styles.lifted,
        cut.boxOf(cell, MARGIN),
        carried,
      ]}
      testID="puzzle.lifted">
      <Glass cut={cut} isGilded piece={piece} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  piece: {
    backgroundColor: palette.stone,
    borderColor: palette.vellum,
    borderRadius: CORNER,
    borderWidth: RIM,
    overflow: 'hidden',
    position: 'absolute',
  },
  hinted: {borderColor: palette.amber},
  lit: {
    borderColor: palette.amber,
    boxShadow: `0px 0px 12px 3px ${palette.glow}`,
  },
  gilding: {
    borderColor: palette.amber,
    borderRadius: CORNER - RIM,
    borderWidth: 3,
  },
  emptied: {borderColor: palette.vigil},
  hollow: {backgroundColor: palette.vigil},
  lifted: {pointerEvents: 'none'},
});
