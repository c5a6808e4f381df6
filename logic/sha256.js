/* eslint-disable no-bitwise */
// SHA-256, as FIPS 180-4 defines it.
import {range} from './lists';

const isPrime = n => n > 1 && range(n).every(d => d < 2 || n % d !== 0);
const PRIMES = range(312).filter(isPrime);
const fractionBits = root => Math.floor((root % 1) * 2 ** 32);
const INITIAL = PRIMES.slice(0, 8).map(p => fractionBits(Math.sqrt(p)));
const ROUND_CONSTANTS = PRIMES.map(p => fractionBits(Math.cbrt(p)));

const rotate = (word, bits) => (word >>> bits) | (word << (32 - bits));

function pad(bytes) {
  const padded = new Uint8Array(Math.ceil((bytes.length + 9) / 64) * 64);
  padded.set(bytes);
  padded[bytes.length] = 0x80;
  const view = new DataView(padded.buffer);
  view.setUint32(padded.length - 4, bytes.length * 8);
  return view;
}

function expand(view, offset) {
  const words = range(16).map(i => view.getUint32(offset + i * 4));
  for (let i = 16; i < 64; i++) {
    const [x, y] = [words[i - 15], words[i - 2]];
    const low = rotate(x, 7) ^ rotate(x, 18) ^ (x >>> 3);
    const high = rotate(y, 17) ^ rotate(y, 19) ^ (y >>> 10);
    words[i] = (words[i - 16] + low + words[i - 7] + high) >>> 0;
  }
  return words;
}

function round([a, b, c, d, e, f, g, h], word, i) {
  const choice = (e & f) ^ (~e & g);
  const majority = (a & b) ^ (a & c) ^ (b & c);
  const mixE = rotate(e, 6) ^ rotate(e, 11) ^ rotate(e, 25);
  const mixA = rotate(a, 2) ^ rotate(a, 13) ^ rotate(a, 22);
  const carry = h + mixE + choice + ROUND_CONSTANTS[i] + word;
  return [(carry + mixA + majority) >>> 0, a, b, c, (d + carry) >>> 0, e, f, g];
}

export function sha256(text) {
  const view = pad(new TextEncoder().encode(text));
  let state = INITIAL;
  for (let offset = 0; offset < view.byteLength; offset += 64) {
    const mixed = expand(view, offset).reduce(round, state);
    state = state.map((word, i) => (word + mixed[i]) >>> 0);
  }
  return state.map(word => word.toString(16).padStart(8, '0')).join('');
}
