import fc from 'fast-check';
import {archiveDays, pickIndex} from '../../logic/dailyPicks';
import {addDays} from '../../logic/days';
import {hasBonusSaint, stepFeast, weeksOf} from '../../logic/feastDays';
import {range} from '../../logic/lists';
import {forAll} from '../helpers/property';

test.each([
  ['2027-12-12', 164, 152],
  ['2027-12-24', 176, 164],
  ['2027-12-25', 177, 165],
  ['1969-12-31', 299, 308],
])('%s has word %i and verse %i', (day, word, verse) => {
  expect([pickIndex(day, 300), pickIndex(day, 309)]).toEqual([word, verse]);
});

test('each day picks the entry after the day before', () => {
  forAll(fc.integer({min: -9000, max: 40000}), offset => {
    const day = addDays('1970-01-01', offset);
    expect(pickIndex(addDays(day, 1), 309)).toBe(
      (pickIndex(day, 309) + 1) % 309,
    );
  });
});

test.each([
  ['2027-10-04', 7],
  ['2030-01-01', 7],
  ['2027-09-05', 30],
  ['2020-01-01', 300],
])('the archive after installing on %s has %i days', (installed, length) => {
  const days = archiveDays('2027-10-04', installed, 300);
  expect(days).toHaveLength(length);
  expect(days.slice(0, 2)).toEqual(['2027-10-04', '2027-10-03']);
});

test('feast days form a ring of 366', () => {
  expect(new Set(range(366).map(i => stepFeast('01-01', i))).size).toBe(366);
  expect(stepFeast('02-28', 1)).toBe('02-29');
  expect(stepFeast('01-01', -1)).toBe('12-31');
});

test('the bonus saint comes on 28 February of common years only', () => {
  const days = [
    '2027-02-28',
    '2100-02-28',
    '2028-02-28',
    '2028-02-29',
    '2027-03-01',
  ];
  expect(days.map(hasBonusSaint)).toEqual([true, true, false, false, false]);
});

test('a month is laid out from Monday', () => {
  expect(weeksOf(2027, 10)[0]).toEqual([
    null,
    null,
    null,
    null,
    '10-01',
    '10-02',
    '10-03',
  ]);
  expect(weeksOf(2028, 2).flat()).toContain('02-29');
});
