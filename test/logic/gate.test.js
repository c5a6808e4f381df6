import fc from 'fast-check';
import {gateQuestion, readAnswer} from '../../logic/gate';
import {forAll} from '../helpers/property';
import {seededRandom} from '../standIns/random';

const isHard = n => n >= 13 && n <= 99 && n % 10 !== 0 && n % 11 !== 0;

test('questions are hard, and each try has a new one', () => {
  forAll(fc.nat(), seed => {
    const link = gateQuestion('link', seededRandom(seed));
    expect([6, 7, 8, 9]).toContain(link[0]);
    expect(
      [link[1], ...gateQuestion('recovery', seededRandom(seed))].every(isHard),
    ).toBe(true);
    expect(gateQuestion('link', seededRandom(seed), [link])).not.toEqual(link);
  });
});

test.each([
  '1274',
  ' 1274 ',
  '1,274',
  '1.274',
  '1\u00a0274',
  '01274',
  '１２７４',
])('"%s" reads as 1274', typed => {
  expect(readAnswer(typed)).toBe(1274);
});

test.each(['', ' ', 'ninety', '9.1', '1e3', '0x5b', '-91', '91 or 92'])(
  '"%s" is not an answer',
  typed => {
    expect(readAnswer(typed)).toBeNull();
  },
);
