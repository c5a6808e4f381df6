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

/** The narrowest column that holds a card's longest word. */
const LEAST_COLUMN = 64;

function useArcade(count) {
  const {width, height, isShort, isWide} = usePanel();
  const hasLargeText = useHasLargeText();
  const inOneRow = count === 4 && !isWide ? 4 : 3;
  const columns = count === 4 && isWide ? 2 : inOneRow;
  const rows = Math.ceil(count / columns);
  const tallest = (height * (isWide ? 0.62 : 0.3)) / rows;
  const widest = Math.min(
    width / columns - space.s,
    tallest / PICTURE_RATIO,
    160,
  );
  return hasLargeText
    ? {columns: 1, width: target.least, isList: true}
    : {columns, width: Math.max(isShort ? target.least : LEAST_COLUMN, widest)};
}

/** Pictures to set, in their order, into a row of numbered arches. */
export default function Order(props) {
  const placing = useDeal(props.activity.cards);
  const {columns, width, isList} = useArcade(placing.places.length);
  // The name's room is kept from the start, so that nothing moves under a finger.
  const arch = ({place, number, card}) => (
    <View style={[styles.arch, isList && arrange.tightRow]}>
      <Niche card={card} mark={number} width={width} />
      <Copy
        aria-hidden={!card}
        centred={!isList}
        colour="vellum"
        style={[arrange.shrink, !card && styles.unseen]}
        variant="caption">
        {place.text}
      </Copy>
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
