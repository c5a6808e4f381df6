import {StyleSheet, View} from 'react-native';
import Ordering from '../../../components/dragging/Ordering';
import Emblem from '../../../components/pictures/Emblem';
import Pane from '../../../components/pictures/Pane';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {radius, space, target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {useStage} from '../boards/placing/useStage';
import {SECTION_EMBLEMS} from './bindings';
import ShelfSlot from './ShelfSlot';

const [WOOD, GAP] = [8, 2];
const FRAME = 2 * (WOOD + space.xs);
const CORNICE = 64;

const between = (least, value, most) => Math.min(most, Math.max(least, value));

/** Books stand on evenly filled shelves. Under large text each lies on its own. */
function shelve(count, stage) {
  const room = stage.width - FRAME;
  if (stage.hasLargeText) {
    return {
      columns: 1,
      width: stage.width,
      length: room,
      thickness: target.main,
    };
  }
  const rows = Math.ceil(count / Math.floor(room / (target.least + GAP)));
  const columns = Math.ceil(count / rows);
  const slot = Math.min(room / columns, 84);
  const length = between(
    156,
    (stage.height - CORNICE) / rows - 2 * WOOD,
    slot * 3.6,
  );
  return {
    columns,
    width: columns * slot + FRAME,
    length,
    thickness: slot - GAP,
    isUpright: true,
    headroom: stage.height - CORNICE - rows * (length + 2 * WOOD),
  };
}

export default function Bookcase({section, placing, isPeeking}) {
  const {t} = useLanguage();
  const {columns, width, headroom, ...shape} = shelve(
    placing.places.length,
    useStage(),
  );
  const emblem = SECTION_EMBLEMS[section];
  const isCrowned = headroom > 72;
  const labelOf = ({place, number}) =>
    t('placing.place', {number}) + (isPeeking ? `, ${place.text}` : '');
  return (
    <View style={[styles.bookcase, {width}]}>
      {isCrowned && (
        <Pane emblem={emblem} hue="sapphire" size={Math.min(headroom, 160)} />
      )}
      <View style={[arrange.tightRow, styles.cornice]}>
        {shape.isUpright && !isCrowned && <Emblem name={emblem} size={32} />}
        <Copy
          centred
          colour="honey"
          role="heading"
          style={arrange.shrink}
          testID="bibleOrder.section"
          variant="name">
          {t(`games.bible-order.sections.${section}.name`)}
        </Copy>
      </View>
      <View style={styles.inside}>
        <Ordering
          columns={columns}
          gap={GAP}
          labelOf={labelOf}
          placing={placing}
          renderPlace={cell => (
            <ShelfSlot
              shape={shape}
              showsName={isPeeking || cell.isHinted}
              {...cell}
            />
          )}
          rowStyle={styles.shelf}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bookcase: {alignItems: 'center'},
  cornice: {
    alignSelf: 'stretch',
    backgroundColor: palette.bronze,
    borderBottomColor: palette.amber,
    borderBottomWidth: 2,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    boxShadow: `inset 0px 10px 12px -6px ${palette.amber}88`,
    justifyContent: 'center',
    marginHorizontal: -space.xs,
    minHeight: 44,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
  },
  inside: {
    alignSelf: 'stretch',
    backgroundColor: palette.vigil,
    borderColor: palette.bronze,
    borderLeftWidth: WOOD,
    borderRightWidth: WOOD,
  },
  shelf: {
    borderBottomColor: palette.bronze,
    borderBottomWidth: WOOD + 2,
    boxShadow: `inset 0px -2px 0px ${palette.amber}`,
    paddingHorizontal: space.xs,
    paddingTop: space.s,
  },
});
