import {StyleSheet, View} from 'react-native';
import Ordering from '../../../components/dragging/Ordering';
import {useHasLargeText} from '../../../components/layout/useScreen';
import {PICTURE_RATIO} from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {arrange} from '../../../styles/arrange';
import {space, target} from '../../../styles/measures';
import {usePanel} from '../step/usePanel';
import CardBoard from './CardBoard';
import Niche from './Niche';
import {useDeal} from './useDeal';

/** How many arches stand in a row, and how wide each is. */
function useArcade(count) {
  const {width, height, isWide} = usePanel();
  const forFour = isWide ? 2 : 4;
  const columns = count === 4 ? forFour : 3;
  const rowHeight =
    (height * (isWide ? 0.62 : 0.3)) / Math.ceil(count / columns);
  const wanted = Math.max(64, rowHeight / PICTURE_RATIO);
  return {columns, width: Math.min(width / columns - space.s, wanted, 160)};
}

/** Pictures to set, in their order, into numbered arches. */
export default function Order(props) {
  const placing = useDeal(props.activity.cards);
  const arcade = useArcade(placing.places.length);
  const hasLargeText = useHasLargeText();
  // Where room is short, the names wait until the cards have left it free.
  const hasNames = !(usePanel().isShort || hasLargeText) || placing.isComplete;
  const isRow = hasLargeText && hasNames;
  const {columns, width} = isRow ? {columns: 1, width: target.least} : arcade;
  // An unseen name keeps its room, so that nothing moves under a finger.
  const arch = ({place, number, card}) => (
    <View style={[styles.arch, isRow && arrange.tightRow]}>
      <Niche card={card} mark={number} width={width} />
      {hasNames && (
        <Copy
          aria-hidden={!card}
          centred={!isRow}
          colour="vellum"
          style={[arrange.shrink, !card && styles.unseen]}
          variant="caption">
          {place.text}
        </Copy>
      )}
    </View>
  );
  return (
    <CardBoard placing={placing} {...props}>
      <Ordering
        columns={columns}
        gap={0}
        placing={placing}
        renderPlace={arch}
      />
    </CardBoard>
  );
}

const styles = StyleSheet.create({
  arch: {alignItems: 'center', gap: space.xs, paddingVertical: space.xs},
  unseen: {opacity: 0},
});
