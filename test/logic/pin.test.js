import {createHash} from 'node:crypto';
import fc from 'fast-check';
import {lockMsLeft} from '../../logic/lockout';
import {hashPin, isRightPin} from '../../logic/pin';
import {sha256} from '../../logic/sha256';
import {forAll} from '../helpers/property';

test.each([
  ['', 'e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855'],
  ['abc', 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'],
  [
    'abcdbcdecdefdefgefghfghighijhijkijkljklmklmnlmnomnopnopq',
    '248d6a61d20638b8e5c026930c3e6039a33ce45964ff2167f6ecedd419db06c1',
  ],
])('SHA-256 of "%s" is the published value', (text, digest) => {
  expect(sha256(text)).toBe(digest);
});

test('SHA-256 agrees with Node', () => {
  forAll(fc.string({unit: 'grapheme', maxLength: 90, size: 'max'}), text => {
    expect(sha256(text)).toBe(createHash('sha256').update(text).digest('hex'));
  });
});

test('a PIN is a salted string', () => {
  const settings = {pinHash: hashPin('0042', 'salt'), pinSalt: 'salt'};
  expect(isRightPin('0042', settings)).toBe(true);
  expect(isRightPin('42', settings)).toBe(false);
  expect(isRightPin('0042', {...settings, pinSalt: 'pepper'})).toBe(false);
});

test('the wait is within a minute, whatever the clock says', () => {
  forAll(fc.integer(), fc.integer(), (lockedAt, now) => {
    const wait = lockMsLeft({lockedAt}, now);
    expect(wait).toBeGreaterThanOrEqual(0);
    expect(wait).toBeLessThanOrEqual(60000);
  });
});
