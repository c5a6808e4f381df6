import {startTransition, useState} from 'react';
import {library} from '../../data/Library';
import {useServices} from '../../data/services';
import {useActions, useLanguage, useSaved} from '../../data/Store/hooks';
import {GAMES} from './registry';

/** The shell's stages: choosing, then a round in play, then its result. */
export function useGame(gameId) {
  const {random, clock} = useServices();
  const {finishGame} = useActions();
  const {locale} = useLanguage();
  const [stars, medals] = [useSaved('stars'), useSaved('medals')];
  const [play, setPlay] = useState({stage: 'choosing'});
  const game = GAMES[gameId]().default;

  function start(choice) {
    const round = game.deal({
      library,
      locale,
      random,
      choice,
      previous: play.round,
      stars,
    });
    const startedAt = clock.now();
    const id = `${startedAt}-${random().toString(36).slice(2, 6)}`;
    // As a transition, the board is painted before its gestures are attached.
    startTransition(() =>
      setPlay({stage: 'playing', id, startedAt, choice, round}),
    );
  }

  function finish({correct, total}) {
    const {id, startedAt, round} = play;
    finishGame({id, gameId, variant: round.variant, startedAt, correct, total});
    setPlay({
      ...play,
      stage: 'finished',
      result: {correct, total},
      medalsBefore: medals,
    });
  }

  return {
    game,
    play,
    start,
    finish,
    chooseAgain: () => setPlay({...play, stage: 'choosing'}),
  };
}
