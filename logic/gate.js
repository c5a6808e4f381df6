// Multiplications that a grown-up can do and a young child cannot.
import {pickOne} from './chance';
import {range} from './lists';

export const RECOVERY_QUESTIONS = 3;

const TWO_DIGITS = range(100).filter(n => n > 12 && n % 10 && n % 11);
const FIRST_FACTORS = {link: [6, 7, 8, 9], recovery: TWO_DIGITS};

/** Two factors, unlike those of any question already `asked`. */
export function gateQuestion(purpose, random, asked = []) {
  const recent = asked.slice(-RECOVERY_QUESTIONS).flat();
  return [
    pickOne(FIRST_FACTORS[purpose], random),
    pickOne(
      TWO_DIGITS.filter(n => !recent.includes(n)),
      random,
    ),
  ];
}

/** The whole number typed, however its thousands are marked; otherwise null. */
export function readAnswer(typed) {
  const digits = typed
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[.,'’](?=\d{3}$)/, '');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
