import {KEYS, PROGRESS_KEYS} from '../../data/Repository/keys';
import {enterPin, launch, see, seek, tap, tapEach} from '../helpers/app';
import {progressAfter} from '../helpers/childhood';
import {
  answerGate,
  enterParentZone,
  launchWithPin,
  OTHER_PIN,
  PIN,
  usageOf,
} from '../helpers/parent';

const isOpen = () => Boolean(seek('parent.limit'));

test('the first entry asks for a PIN twice, and stores only its hash', async () => {
  const {storage} = await launch();
  await enterParentZone(PIN + OTHER_PIN);
  expect(see('pinPad.prompt')).toHaveTextContent(/differed/);
  await enterPin(PIN + PIN);
  expect(isOpen()).toBe(true);
  expect(storage.dataOf('settings').pinHash).toMatch(/^[0-9a-f]{64}$/);
  expect(Object.values(storage.dataOf('settings'))).not.toContain(PIN);
});

test('five misses lock the pad for a minute, across a relaunch and a clock set back', async () => {
  const phone = await launchWithPin();
  await enterParentZone(OTHER_PIN.repeat(3));
  await phone.relaunch();
  await enterParentZone(OTHER_PIN.repeat(2));
  await phone.relaunch('2027-10-04T03:00');
  await enterParentZone();
  await phone.wait(59000);
  expect(see('pinPad.prompt')).toHaveTextContent(
    'Too many tries. Wait 1 second.',
  );
  await phone.wait(1000);
  await enterPin(PIN);
  expect(isOpen()).toBe(true);
});

test('a changed PIN replaces the old one', async () => {
  const phone = await launchWithPin();
  await enterParentZone();
  await tap('parent.changePin');
  await enterPin(OTHER_PIN + OTHER_PIN);
  await phone.relaunch();
  await enterParentZone(PIN);
  expect(isOpen()).toBe(false);
  await enterPin(OTHER_PIN);
  expect(isOpen()).toBe(true);
});

test('recovery takes three right answers in a row, and is shown afterwards', async () => {
  await launchWithPin();
  await tapEach('today.parentLock', 'pinPad.forgot');
  for (const error of [0, 0, 1, 0, 0]) {
    await answerGate(error);
  }
  expect(see('recovery.place')).toHaveTextContent('Question 3 of 3');
  await answerGate();
  await enterPin(OTHER_PIN + OTHER_PIN);
  expect(isOpen()).toBe(true);
  expect(see('pin.recovered')).toHaveTextContent(/4 October 2027/);
});

test.each([
  ['in the background', phone => phone.leaveFor(1000)],
  ['on leaving it', () => tapEach('parent.about', 'header.back')],
])('the zone locks again %s', async (_, leave) => {
  const phone = await launchWithPin();
  await enterParentZone();
  await leave(phone);
  expect([isOpen(), see('pinPad.prompt').props.children]).toEqual([
    false,
    'Enter your 4-digit PIN',
  ]);
});

test('a reset clears all progress, keeps settings and minutes, and reports once stored', async () => {
  const year = progressAfter(365, Date.parse('2027-10-04T09:00'));
  const progress = Object.fromEntries(
    PROGRESS_KEYS.map(key => [key, year[key]]),
  );
  const phone = await launchWithPin(
    {dailyLimitMin: 60},
    {...progress, usage: usageOf(12)},
  );
  const settings = phone.storage.dataOf('settings');
  await enterParentZone();

  phone.storage.failsToWrite = key => key === 'stars';
  await tapEach('parent.reset', 'reset.first', 'reset.second');
  expect(seek('notice.resetDone')).toBeNull();
  phone.storage.failsToWrite = () => false;
  await tap('notice.saveFailed');
  expect(see('notice.resetDone')).toBeOnTheScreen();

  expect(PROGRESS_KEYS.map(phone.storage.dataOf)).toEqual(
    PROGRESS_KEYS.map(key => KEYS[key].empty),
  );
  expect(phone.storage.dataOf('settings')).toEqual(settings);
  expect(see('parent.minutesUsed')).toHaveTextContent('12 min');
  await tap('header.back');
  expect(see('today.streak')).toHaveTextContent('0 days');
  await phone.relaunch();
  expect(phone.storage.dataOf('streak')).toMatchObject({current: 1, best: 1});
  expect(phone.storage.dataOf('medals')).toEqual({});
});
