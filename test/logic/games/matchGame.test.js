import {library} from '../../../data/Library';
import {
  ALL_FACE_DOWN,
  PAIRS,
  dealMatchGame,
  readCards,
  turnCard,
} from '../../../logic/games/matchGame';
import {LOCALES} from '../../../logic/localization';
import {faultsInDeals} from '../../helpers/sizedDeals';
import {windowRules} from '../../helpers/storyWindows';
import {seededRandom} from '../../standIns/random';

const pairsOf = ({windows, cards}) =>
  windows.map(({id}) => cards.filter(({pairId}) => pairId === id));

const after = (round, cards) =>
  readCards(
    round,
    cards.reduce((play, card) => turnCard(round, play, card), ALL_FACE_DOWN),
  );

const dealSmall = options =>
  dealMatchGame({
    library,
    locale: 'en',
    random: seededRandom(1),
    choice: 'small',
    ...options,
  });

test.each(LOCALES)('1,000 deals in %s are fair', locale => {
  const faults = faultsInDeals(dealMatchGame, locale, (round, options) => ({
    ...windowRules(round, options),
    'every card has one twin': round.cards.every(
      ({imageKey}) =>
        round.cards.filter(card => card.imageKey === imageKey).length === 2,
    ),
    'twins do not lie in order': after(round, round.cards).done <= 1,
    'can be solved':
      after(round, pairsOf(round).flat()).correct === PAIRS[options.choice],
  }));
  expect(faults).toEqual([]);
});

test('a window that shows the Host is passed over, whatever its story', () => {
  const [{imageKey}] = dealSmall().windows;
  const {cards} = dealSmall({
    library: {...library, showsHost: key => key === imageKey},
  });
  expect(cards).toHaveLength(8);
  expect(cards.map(card => card.imageKey)).not.toContain(imageKey);
});

describe('turning cards', () => {
  const round = dealSmall();
  const [[a, twin], [b], [c]] = pairsOf(round);
  const faceUp = (...cards) =>
    [a, twin, b, c].filter(after(round, cards).isFaceUp);

  test('a card tapped twice is not its own pair', () => {
    expect(after(round, [a, a])).toMatchObject({done: 0, openCount: 1});
  });

  test('two that differ stay up until the next is turned', () => {
    expect(faceUp(a, b)).toEqual([a, b]);
    expect(faceUp(a, b, c)).toEqual([c]);
    expect(faceUp(a, b, a)).toEqual([a]);
  });

  test('a pair stays up, counts once and names its story when tapped', () => {
    expect(faceUp(a, twin, b, c, b)).toEqual([a, twin, b]);
    expect(after(round, [a, twin, b, a, twin])).toMatchObject({
      done: 1,
      openCount: 1,
      named: twin,
    });
  });

  test('a twin is pointed out once it has been seen and twice forgotten', () => {
    const twoMisses = [a, b, a, c, a];
    expect(after(round, twoMisses).hinted).toBeUndefined();
    expect(after(round, [b, twin, ...twoMisses]).hinted).toBe(twin);
    expect(after(round, [b, twin, ...twoMisses, twin])).toMatchObject({
      done: 1,
      correct: 0,
      hinted: undefined,
    });
  });
});
