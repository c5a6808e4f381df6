/**
 * Each game's tile and its module, whose default export is:
 * - `choices({t, locale, library})`: `[{id, text, caption, emblem}]` to start
 *   from, or else a `Chooser` component that calls `onChoose(choice)`.
 * - `deal({library, locale, random, choice, previous, stars})`: a plain round,
 *   unlike the `previous` one. It may hold `variant`, which medals count, and
 *   `saintIds`, which the results offer to meet.
 * - `Board`: takes `round` and calls `onFinish({correct, total})`.
 * - `Keepsake`, optional: takes `round` and heads the results.
 */
export const GAMES = {
  'colour-a-saint': {
    emblem: 'palette',
    hue: 'violet',
    load: () => require('./ColourASaint'),
  },
  'faith-quiz': {
    emblem: 'quiz',
    hue: 'ruby',
    load: () => require('./FaithQuiz'),
  },
  'trivia-tournament': {
    emblem: 'trophy',
    hue: 'sapphire',
    load: () => require('./TriviaTournament'),
  },
  'guess-the-saint': {
    emblem: 'guess',
    hue: 'emerald',
    load: () => require('./GuessTheSaint'),
  },
  'saints-match': {
    emblem: 'pair',
    hue: 'teal',
    load: () => require('./SaintsMatch'),
  },
  'word-search': {
    emblem: 'search',
    hue: 'amber',
    load: () => require('./WordSearch'),
  },
  'word-scramble': {
    emblem: 'scramble',
    hue: 'ruby',
    load: () => require('./WordScramble'),
  },
  'match-game': {
    emblem: 'cards',
    hue: 'violet',
    load: () => require('./MatchGame'),
  },
  'picture-puzzle': {
    emblem: 'puzzle',
    hue: 'teal',
    load: () => require('./PicturePuzzle'),
  },
  'spot-the-difference': {
    emblem: 'spot',
    hue: 'sapphire',
    load: () => require('./SpotTheDifference'),
  },
  'bible-order': {
    emblem: 'shelf',
    hue: 'emerald',
    load: () => require('./BibleOrder'),
  },
  'rosary-builder': {
    emblem: 'rosary',
    hue: 'violet',
    load: () => require('./RosaryBuilder'),
  },
  'feast-day-match': {
    emblem: 'feast',
    hue: 'amber',
    load: () => require('./FeastDayMatch'),
  },
  'finish-the-verse': {
    emblem: 'scroll',
    hue: 'ruby',
    load: () => require('./FinishTheVerse'),
  },
};
