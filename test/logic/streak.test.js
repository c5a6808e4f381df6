import fc from 'fast-check';
import {addDays} from '../../logic/days';
import {range} from '../../logic/lists';
import {mergeStreaks, NO_STREAK, openDay} from '../../logic/streak';
import {forAll} from '../helpers/property';

const runEnding = (last, length) =>
  range(length)
    .map(i => addDays(last, i + 1 - length))
    .reduce(openDay, NO_STREAK);

test('grows by the day, holds within one, and restarts after a gap', () => {
  const four = openDay(runEnding('2027-09-05', 3), '2027-09-06');
  expect(four).toMatchObject({current: 4, best: 4});
  expect(openDay(four, '2027-09-06')).toBe(four);
  expect(openDay(four, '2027-09-09')).toMatchObject({current: 1, best: 4});
});

test.each(['2027-05-09', '2027-05-08'])(
  'flying west to %s changes nothing',
  day => {
    const streak = runEnding('2027-05-10', 5);
    expect(openDay(streak, day)).toBe(streak);
  },
);

test('a clock set far back keeps the streak and moves its date', () => {
  expect(openDay(runEnding('2027-05-10', 5), '2020-01-01')).toMatchObject({
    current: 5,
    lastDate: '2020-01-01',
  });
});

test('correcting a wrong clock restores the streak', () => {
  let streak = runEnding('2027-05-10', 30);
  const counts = ['2030-05-10', '2027-05-11', '2027-05-12'].map(day => {
    streak = openDay(streak, day);
    return streak.current;
  });
  expect(counts).toEqual([1, 31, 32]);
});

test('days opened during a failed read join the stored run', () => {
  expect(
    mergeStreaks(runEnding('2027-05-10', 30), runEnding('2027-05-12', 2))
      .current,
  ).toBe(32);
});

test('going back never lowers it, the best never falls, and runs stay apart', () => {
  forAll(fc.array(fc.integer({min: -6, max: 4}), {maxLength: 60}), jumps => {
    let day = '2027-01-01';
    let streak = openDay(NO_STREAK, day);
    for (const jump of jumps) {
      day = addDays(day, jump);
      const next = openDay(streak, day);
      expect(next.current).toBeGreaterThanOrEqual(
        jump <= 1 ? streak.current : 1,
      );
      expect(next.best).toBe(Math.max(streak.best, next.current));
      streak = next;
    }
    const touching = streak.opened
      .slice(1)
      .filter(([first], i) => first <= addDays(streak.opened[i][1], 1));
    expect(touching).toEqual([]);
  });
});
