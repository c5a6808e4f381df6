import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import RowCard from '../../components/buttons/RowCard';
import Card from '../../components/layout/Card';
import Grid from '../../components/layout/Grid';
import {useScreen} from '../../components/layout/useScreen';
import Pane from '../../components/pictures/Pane';
import Picture from '../../components/pictures/Picture';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useMedalCount, useTally} from '../../data/Store/hooks';
import {GAME_IDS} from '../../logic/games/record';
import {arrange} from '../../styles/arrange';
import {space, widths} from '../../styles/measures';
import {useWalkPlace} from '../Walk/useWalkPlace';

const TILES = {
  saints: {route: 'Saints', hue: 'ruby', emblem: 'saint'},
  bible: {route: 'Stories', hue: 'sapphire', emblem: 'book'},
  prayers: {route: 'Prayers', hue: 'violet', emblem: 'candle'},
  lessons: {route: 'Topics', hue: 'emerald', emblem: 'church'},
  mary: {route: 'MaryAndEucharist', hue: 'sapphire', emblem: 'mary'},
  games: {route: 'Games', hue: 'amber', emblem: 'puzzle'},
  medals: {route: 'Medals', hue: 'teal', emblem: 'medal'},
};

function useCaptions() {
  const {t} = useLanguage();
  const outOf = (done, collection) =>
    t('common.outOf', {done, total: library.ids[collection].length});
  return {
    saints: outOf(useTally('stars'), 'saints'),
    bible: outOf(useTally('stories'), 'stories'),
    prayers: t('today.favourites', {count: useTally('prayers')}),
    lessons: outOf(useTally('lessons'), 'lessons'),
    mary: useWalkPlace().caption,
    games: t('today.games', {total: GAME_IDS.length}),
    medals: outOf(useMedalCount(), 'medals'),
  };
}

/** Without a `size`, the tile lies flat as a row. */
const Tile = memo(function ({id, caption, size}) {
  const {t} = useLanguage();
  const navigation = useNavigation();
  const {width} = useScreen();
  const {route, hue, emblem} = TILES[id];
  const link = {
    onPress: () => navigation.navigate(route),
    testID: `today.tile.${id}`,
  };
  const name = t(`sections.${id}`);
  if (size) {
    const arch = {
      borderTopLeftRadius: size / 2,
      borderTopRightRadius: size / 2,
    };
    return (
      <Card style={[styles.tile, arch]} {...link}>
        <Pane emblem={emblem} hue={hue} size={size - space.m} />
        <Copy centred variant={size < 104 ? 'smallLabel' : 'name'}>
          {name}
        </Copy>
        <Copy centred colour="slate" variant="caption">
          {caption}
        </Copy>
      </Card>
    );
  }
  const windows = (
    <View style={arrange.tightRow}>
      <Picture imageKey="title-guadalupe" thumbnail width={56} />
      {width >= 380 && (
        <Picture imageKey="walk-adoration" thumbnail width={56} />
      )}
    </View>
  );
  return (
    <RowCard
      colour="nave"
      picture={
        id === 'mary' ? windows : <Pane emblem={emblem} hue={hue} size={64} />
      }
      {...link}>
      <Copy colour="linen" variant="name">
        {name}
      </Copy>
      <Copy colour="glow" variant="caption">
        {caption}
      </Copy>
    </RowCard>
  );
});

export default function Tiles() {
  const {t} = useLanguage();
  const {width, gutter, columnWidth, isWide, hasLargeText} = useScreen();
  const captions = useCaptions();
  const tile = (id, size) => (
    <Tile caption={captions[id]} id={id} key={id} size={size} />
  );
  const row = (ids, room) => (
    <Grid columns={ids.length}>
      {ids.map(id => tile(id, (room + space.m) / ids.length - space.m))}
    </Grid>
  );

  if (hasLargeText) {
    return Object.keys(TILES).map(id => tile(id));
  }
  if (isWide) {
    return row(Object.keys(TILES), Math.min(width, widths.most) - 2 * gutter);
  }
  return (
    <>
      <Copy role="heading" variant="head">
        {t('today.explore')}
      </Copy>
      {row(['saints', 'bible', 'prayers'], columnWidth)}
      {tile('mary')}
      {row(['lessons', 'games', 'medals'], columnWidth)}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    flexGrow: 1,
    padding: 0,
    paddingBottom: space.s,
    paddingTop: 6,
  },
});
