import {act, fireEvent} from '@testing-library/react-native';
import {hashPin} from '../../logic/pin';
import {seededRandom} from '../standIns/random';
import {enterPin, launch, see, tap} from './app';

const random = seededRandom(7);
const madeUpPin = () => random().toFixed(4).slice(-4);

export const [PIN, OTHER_PIN] = [madeUpPin(), madeUpPin()];
export const WITH_PIN = {pinSalt: 'salt', pinHash: hashPin(PIN, 'salt')};

export const usageOf = minutes => ({
  days: {'2027-10-04': {usedMs: minutes * 60000, unlockedUntilMin: 0}},
  stretchMs: 0,
  seenAt: 0,
});

export const launchWithPin = (settings, saved) =>
  launch({settings: {...WITH_PIN, ...settings}, saved});

export async function enterParentZone(pin = PIN) {
  await tap('today.parentLock');
  await enterPin(pin);
}

export async function unlock() {
  await tap('timeUp.unlock');
  await enterPin(PIN);
}

export async function submitAnswer(typed) {
  await act(async () => fireEvent.changeText(see('gate.answer'), typed));
  await tap('gate.submit');
}

export function answerGate(error = 0) {
  const [first, second] = see('gate.question').props.children.split(' × ');
  return submitAnswer(String(first * second + error));
}
