import {
  NOTHING_SPOTTED,
  PAIRS,
  dealSpotTheDifference,
  giveHint,
  mirrored,
  spotAt,
  tapSpot,
} from '../../../logic/games/spotTheDifference';
import {LOCALES} from '../../../logic/localization';
import {faultsInDeals} from '../../helpers/sizedDeals';
import {windowRules} from '../../helpers/storyWindows';

/** 48 px on the smallest phone, in the canvas's units. */
const THUMB = 256;

const middleOf = ({x, y, width, height}) => ({
  x: x + width / 2,
  y: y + height / 2,
});

const tapAll = (spots, ids, start = NOTHING_SPOTTED) =>
  ids.reduce((play, id) => tapSpot(spots, play, id), start);

function canBeSolved(spots) {
  const ids = spots.map(spot => spotAt(middleOf(spot), spots, THUMB).id);
  return tapAll(spots, ids).foundIds.length === 5;
}

test.each(LOCALES)('1,000 deals in %s are fair', locale => {
  const faults = faultsInDeals(
    dealSpotTheDifference,
    locale,
    (round, options) => ({
      ...windowRules(round, options),
      'has its pairs': round.windows.length === PAIRS[options.choice],
      'each difference takes its own tap, in a mirror too': round.windows.every(
        ({spots}) => canBeSolved(spots) && canBeSolved(spots.map(mirrored)),
      ),
    }),
  );
  expect(faults).toEqual([]);
});

describe('searching', () => {
  const sun = {id: 'sun', x: 100, y: 100, width: 100, height: 100};
  const cat = {id: 'cat', x: 210, y: 100, width: 100, height: 100};
  const spots = [sun, cat];
  const misses = count => Array(count).fill(undefined);

  test('a small difference is a thumb wide, yet never takes its neighbour’s tap', () => {
    expect(spotAt({x: 30, y: 270}, spots, THUMB)).toBe(sun);
    expect(spotAt({x: 215, y: 150}, spots, THUMB)).toBe(cat);
    expect(spotAt({x: 150, y: 290}, spots, THUMB)).toBeUndefined();
  });

  test('a difference counts once', () => {
    expect(tapAll(spots, ['cat', 'cat'])).toMatchObject({
      foundIds: ['cat'],
      misses: 0,
    });
  });

  test('misses take nothing away, and the fourth brings a hint', () => {
    expect(tapAll(spots, ['sun', ...misses(3)]).hintedId).toBeNull();
    expect(tapAll(spots, ['sun', ...misses(4)])).toMatchObject({
      foundIds: ['sun'],
      hintedId: 'cat',
    });
  });

  test('one hint stands until its difference is found', () => {
    const hinted = giveHint(spots, giveHint(spots, NOTHING_SPOTTED));
    expect(tapAll(spots, ['cat'], hinted)).toMatchObject({
      hintedId: 'sun',
      hints: 1,
    });
    expect(tapAll(spots, ['sun'], hinted).hintedId).toBeNull();
  });
});
