import {act} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {range} from '../../logic/lists';
import {MINUTE_MS} from '../../logic/screenTime';
import {see, seek, tap, tapEach} from '../helpers/app';
import {
  enterParentZone,
  launchWithPin,
  unlock,
  usageOf,
} from '../helpers/parent';

async function expectAfter(phone, minutes, overlay) {
  await phone.wait(minutes * MINUTE_MS - 1000);
  expect(seek(overlay)).toBeNull();
  await phone.wait(1000);
  expect(see(overlay)).toBeOnTheScreen();
}

afterEach(() => jest.restoreAllMocks());

test('eighteen visits of fifty seconds reach a limit of fifteen', async () => {
  const phone = await launchWithPin({dailyLimitMin: 15});
  for (const visit of range(18)) {
    expect([visit, seek('timeUp')]).toEqual([visit, null]);
    await phone.wait(50000);
    await phone.relaunch();
  }
  expect(see('timeUp')).toBeOnTheScreen();
  expect(seek('today.saint')).toBeNull();
});

test('each unlock grants fifteen minutes, for today only', async () => {
  const phone = await launchWithPin({dailyLimitMin: 15}, {usage: usageOf(15)});
  await unlock();
  await phone.relaunch();
  await expectAfter(phone, 15, 'timeUp');
  await unlock();
  await expectAfter(phone, 15, 'timeUp');
  await phone.relaunch('2027-10-05T09:00');
  await expectAfter(phone, 15, 'timeUp');
});

test('a limit below today’s use blocks at once, and one unlock gives fifteen minutes', async () => {
  const phone = await launchWithPin({}, {usage: usageOf(100)});
  await enterParentZone();
  await tapEach('parent.limit', 'parent.limit.15');
  await unlock();
  expect(seek('parent.limit')).toBeNull();
  await expectAfter(phone, 15, 'timeUp');
});

test('moving the clock within the day neither adds nor refunds minutes', async () => {
  const phone = await launchWithPin({dailyLimitMin: 15}, {usage: usageOf(10)});
  phone.clock.set('2027-10-04T20:00');
  await phone.wait(2 * MINUTE_MS);
  phone.clock.set('2027-10-04T03:00');
  await expectAfter(phone, 3, 'timeUp');
});

test('midnight lifts time-up', async () => {
  const phone = await launchWithPin({dailyLimitMin: 15}, {usage: usageOf(15)});
  await phone.relaunch('2027-10-04T23:59:30');
  await phone.wait(30000);
  expect(see('today.saint')).toBeOnTheScreen();
});

test.each([
  ['six minutes away restart', phone => phone.leaveFor(6 * MINUTE_MS), 10],
  ['four minutes away pause', phone => phone.leaveFor(4 * MINUTE_MS), 1],
  ['a relaunch keeps', phone => phone.relaunch(), 1],
])('%s the count towards a break', async (_, interrupt, minutesLeft) => {
  const phone = await launchWithPin({breakEveryMin: 10});
  await phone.wait(9 * MINUTE_MS);
  await interrupt(phone);
  await enterParentZone();
  expect(see('parent.minutesUsed')).toHaveTextContent('9 min');
  await expectAfter(phone, minutesLeft, 'break');
});

test('a break ends after ten seconds, and time-up wins over the next', async () => {
  const phone = await launchWithPin({breakEveryMin: 10, dailyLimitMin: 30});
  await phone.wait(10 * MINUTE_MS + 9000);
  expect(see('break.dismiss')).toBeDisabled();
  await phone.wait(1000);
  await tap('break.dismiss');
  await expectAfter(phone, 10, 'break');
  await phone.wait(10 * MINUTE_MS);
  expect([seek('break'), see('timeUp').props.testID]).toEqual([null, 'timeUp']);
});

function androidBack() {
  const listeners = new Set();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return () =>
    act(async () => [...listeners].reverse().some(listener => listener()));
}

test('Android’s Back cannot reach a popup that opened beneath a break', async () => {
  const pressBack = androidBack();
  const phone = await launchWithPin({breakEveryMin: 10});
  await enterParentZone();
  await phone.wait(10 * MINUTE_MS);
  await phone.leaveFor(1000);
  await pressBack();
  await phone.wait(10000);
  await tap('break.dismiss');
  expect(see('pinPad.prompt')).toBeOnTheScreen();
  expect(seek('today.saint')).toBeNull();
});

test('Android’s Back neither lifts an overlay nor moves the page beneath', async () => {
  const pressBack = androidBack();
  const phone = await launchWithPin({breakEveryMin: 10, dailyLimitMin: 15});
  await tap('today.saint');

  await phone.wait(10 * MINUTE_MS + 3000);
  await pressBack();
  expect(see('break.dismiss')).toHaveTextContent('Continue in 7');
  await phone.wait(7000);
  await tap('break.dismiss');

  await phone.wait(5 * MINUTE_MS);
  await tap('timeUp.unlock');
  await pressBack();
  await pressBack();
  await unlock();
  expect(see('saint.name')).toHaveTextContent('Saint Francis of Assisi');
});
