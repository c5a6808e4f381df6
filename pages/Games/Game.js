import Page from '../../components/layout/Page';
import {useLanguage} from '../../data/Store/hooks';
import GameIntro from './GameIntro';
import {useGame} from './logic';
import Results from './Results';

export default function Game({
  route: {
    params: {gameId},
  },
}) {
  const {t} = useLanguage();
  const {game, play, start, finish, chooseAgain} = useGame(gameId);
  const {Chooser = GameIntro, Board} = game;
  return (
    <Page
      onBack={play.stage === 'playing' ? chooseAgain : undefined}
      testID="game"
      title={t(`games.${gameId}.name`)}>
      {play.stage === 'choosing' && (
        <Chooser game={game} gameId={gameId} onChoose={start} />
      )}
      {play.stage === 'playing' && (
        <Board key={play.id} onFinish={finish} round={play.round} />
      )}
      {play.stage === 'finished' && (
        <Results
          game={game}
          gameId={gameId}
          onChooseAgain={chooseAgain}
          onReplay={() => start(play.choice)}
          play={play}
        />
      )}
    </Page>
  );
}
