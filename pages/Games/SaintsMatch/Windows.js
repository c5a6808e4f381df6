import {StyleSheet, View} from 'react-native';
import Matching from '../../../components/dragging/Matching';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {space} from '../../../styles/measures';
import PlacingBoard from '../boards/placing/PlacingBoard';
import {fitPictures, useStage} from '../boards/placing/useStage';
import Portrait from './Portrait';

/** Any smaller, and what a saint holds could not be made out. */
const LEAST_PICTURE = 88;

const nameCard = ({text, caption}) => (
  <View style={styles.card}>
    <Copy centred variant="smallLabel">
      {text}
    </Copy>
    {caption && (
      <Copy centred colour="slate" variant="caption">
        {caption}
      </Copy>
    )}
  </View>
);

export default function Windows({puzzle, turn}) {
  const {t} = useLanguage();
  const stage = useStage();
  const {columns, pictureWidth} = fitPictures(stage, {
    count: puzzle.places.length,
    leastWidth: 98,
    extraHeight: 66,
  });
  const width = Math.max(
    pictureWidth,
    columns > 1 ? LEAST_PICTURE : 2 * LEAST_PICTURE,
  );
  const words = {
    prompt: t(
      `games.saints-match.${stage.wordyCards > 1 ? 'prompt' : 'promptOne'}`,
    ),
    hint: () => t('games.saints-match.hint'),
    closing: t('games.saints-match.closing'),
  };
  return (
    <PlacingBoard
      handSize={stage.wordyCards}
      renderCard={nameCard}
      turn={turn}
      words={words}>
      <Matching
        columns={columns}
        placing={turn.placing}
        renderPlace={cell => <Portrait width={width} {...cell} />}
      />
    </PlacingBoard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: 60,
    padding: space.xs,
  },
});
