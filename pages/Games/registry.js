/**
 * Each game's module, whose default export is:
 * - `choices({t, locale, library})`: `[{id, text, caption, emblem}]` to start
 *   from, or else a `Chooser` component that calls `onChoose(choice)`.
 * - `deal({library, locale, random, choice, previous, stars})`: a plain round,
 *   unlike the `previous` one. It may hold `variant`, which medals count, and
 *   `saintIds`, which the results offer to meet.
 * - `Board`: takes `round` and calls `onFinish({correct, total})`.
 * - `Keepsake`, optional: takes `round` and heads the results.
 */
export const GAMES = {
  'colour-a-saint': () => require('./ColourASaint'),
  'faith-quiz': () => require('./FaithQuiz'),
  'trivia-tournament': () => require('./TriviaTournament'),
  'guess-the-saint': () => require('./GuessTheSaint'),
  'saints-match': () => require('./SaintsMatch'),
  'word-search': () => require('./WordSearch'),
  'word-scramble': () => require('./WordScramble'),
  'match-game': () => require('./MatchGame'),
  'picture-puzzle': () => require('./PicturePuzzle'),
  'spot-the-difference': () => require('./SpotTheDifference'),
  'bible-order': () => require('./BibleOrder'),
  'rosary-builder': () => require('./RosaryBuilder'),
  'feast-day-match': () => require('./FeastDayMatch'),
  'finish-the-verse': () => require('./FinishTheVerse'),
};
