import {StyleSheet, View} from 'react-native';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import Drawing from '../../components/pictures/Drawing';
import Copy from '../../components/text/Copy';
import {useLanguage} from '../../data/Store/hooks';
import {GAME_IDS} from '../../logic/games/record';
import {space} from '../../styles/measures';

const RIM = 5;

/** The first game has a banner two tiles wide. */
function GameTile({gameId, size, isBanner, onPress}) {
  const {t} = useLanguage();
  const width = isBanner ? 2 * size + space.m : size;
  const height = ((size - 2 * RIM) * 80) / 104;
  const shape = {
    width,
    borderTopLeftRadius: size / 2,
    borderTopRightRadius: size / 2,
  };
  return (
    <Card
      onPress={onPress}
      style={[styles.tile, shape]}
      testID={`games.${gameId}`}>
      <Drawing
        height={height}
        name={`arch-${isBanner ? 'wide' : gameId}`}
        resizeMode="stretch"
        width={width - 2 * RIM}
      />
      <View style={styles.name}>
        <Copy
          centred
          style={width < 100 && styles.tight}
          variant={isBanner ? 'name' : 'tag'}>
          {t(`games.${gameId}.name`)}
        </Copy>
      </View>
    </Card>
  );
}

export default function Games({navigation}) {
  const {t} = useLanguage();
  const {columnWidth, hasLargeText} = useScreen();
  const usualColumns = columnWidth > 560 ? 5 : 3;
  const columns = hasLargeText ? Math.floor(columnWidth / 200) : usualColumns;
  const size = Math.min(
    220,
    Math.floor((columnWidth + space.m) / columns - space.m),
  );
  return (
    <Page testID="games" title={t('sections.games')}>
      <Column style={styles.tiles}>
        {GAME_IDS.map((gameId, index) => (
          <GameTile
            gameId={gameId}
            isBanner={index === 0 && columns > 1}
            key={gameId}
            onPress={() => navigation.navigate('Game', {gameId})}
            size={size}
          />
        ))}
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  tile: {alignItems: 'center', padding: 0, paddingTop: RIM},
  name: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: 44,
    paddingHorizontal: 2,
    paddingVertical: space.xs,
  },
  // Keeps the longest word whole on the narrowest tiles.
  tight: {letterSpacing: -0.4},
});
