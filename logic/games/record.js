// What is kept of finished games: the latest rounds, and counts for life.
import {mergeWith, unique} from '../lists';

const ROUNDS_KEPT = 200;

export const GAME_IDS = [
  'colour-a-saint',
  'faith-quiz',
  'trivia-tournament',
  'guess-the-saint',
  'saints-match',
  'word-search',
  'word-scramble',
  'match-game',
  'picture-puzzle',
  'spot-the-difference',
  'bible-order',
  'rosary-builder',
  'feast-day-match',
  'finish-the-verse',
];

export const NO_GAMES = {rounds: [], counts: {}};

export const gameCountKey = ({gameId, variant}) =>
  variant ? `${gameId}/${variant}` : gameId;

export const mergeGames = (earlier, later) => ({
  rounds: [...earlier.rounds, ...later.rounds].slice(-ROUNDS_KEPT),
  counts: mergeWith(earlier.counts, later.counts, (a, b) => a + b),
});

/** @param round {{id, gameId, variant?, startedAt, finishedAt, correct, total}} */
export function recordRound(games, round) {
  if (games.rounds.some(({id}) => id === round.id)) {
    return games;
  }
  const keys = unique([round.gameId, gameCountKey(round)]);
  return mergeGames(games, {
    rounds: [round],
    counts: Object.fromEntries(keys.map(key => [key, 1])),
  });
}
