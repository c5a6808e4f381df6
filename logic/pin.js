import {sha256} from './sha256';

export const PIN_LENGTH = 4;

export const hashPin = (pin, salt) => sha256(`${salt}:${pin}`);

export const isRightPin = (pin, {pinHash, pinSalt}) =>
  hashPin(pin, pinSalt) === pinHash;
