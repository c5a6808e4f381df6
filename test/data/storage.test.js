import {library} from '../../data/Library';
import {createRepository} from '../../data/Repository';
import {decode} from '../../data/Repository/format';
import {
  launch,
  launchOn,
  see,
  seek,
  servicesFor,
  tap,
  tapEach,
} from '../helpers/app';
import {WITH_PIN} from '../helpers/parent';
import {memoryStorage} from '../standIns/storage';

const stars = Object.fromEntries(
  library.ids.saints.slice(0, 200).map(id => [id, 1]),
);
const meetFrancis = () => tapEach('today.saint', 'saint.met', 'header.back');

test('a failed read is merged, never overwritten', async () => {
  const services = servicesFor({saved: {stars}});
  services.storage.failsToRead = key => key === 'stars';
  const phone = await launchOn(services);
  await meetFrancis();
  expect(see('today.stars')).toHaveTextContent('1/381');
  expect(phone.storage.dataOf('stars')).toEqual(stars);

  phone.storage.failsToRead = () => false;
  await phone.relaunch();
  expect(see('today.stars')).toHaveTextContent('201/381');
});

test.each([
  ['a tap', () => tap('notice.saveFailed')],
  ['the next tick', phone => phone.wait(60000)],
  ['going to the background', phone => phone.leaveFor(1000)],
])('a failed write keeps the star and is retried on %s', async (_, retry) => {
  const phone = await launch();
  phone.storage.failsToWrite = () => true;
  await meetFrancis();
  expect(see('today.stars')).toHaveTextContent('1/381');
  expect(see('notice.saveFailed')).toBeOnTheScreen();

  phone.storage.failsToWrite = () => false;
  await retry(phone);
  expect(phone.storage.dataOf('stars')).toHaveProperty('francis-of-assisi');
  expect(seek('notice.saveFailed')).toBeNull();
});

test('the retry message comes once while writes keep failing', async () => {
  const phone = await launch();
  phone.storage.failsToWrite = () => true;
  await meetFrancis();
  await phone.wait(2 * 60000);
  expect(seek('notice.saveFailed')).toBeNull();
});

test.each([
  '{"version":1,"data":{"agatha"',
  'null',
  '{"version":1,"data":[7]}',
])('damaged text is copied aside: %s', async text => {
  const services = servicesFor();
  services.storage.texts
    .set('stars', text)
    .set('stars.damaged.1', 'an earlier copy');
  const {storage} = await launchOn(services);
  await meetFrancis();
  expect(
    [1, 2].map(copy => storage.texts.get(`stars.damaged.${copy}`)),
  ).toEqual(['an earlier copy', text]);
  expect(storage.dataOf('stars')).toHaveProperty('francis-of-assisi');
});

test('a newer format is left as it is', async () => {
  const services = servicesFor();
  services.storage.texts.set('stars', '{"version":99,"data":[]}');
  await launchOn(services);
  await meetFrancis();
  expect(services.storage.texts.get('stars')).toBe('{"version":99,"data":[]}');
});

test('unknown ids are kept and not counted', async () => {
  const {storage} = await launch({saved: {stars: {'not-in-this-release': 5}}});
  await meetFrancis();
  expect(see('today.stars')).toHaveTextContent('1/381');
  expect(storage.dataOf('stars')).toHaveProperty('not-in-this-release', 5);
});

test('unread settings bring neither the welcome nor a new PIN, and are retried', async () => {
  const services = servicesFor({settings: WITH_PIN});
  services.storage.failsToRead = key => key === 'settings';
  const phone = await launchOn(services);
  await tap('today.parentLock');
  expect(see('pin.unread')).toBeOnTheScreen();

  phone.storage.failsToRead = () => false;
  await phone.wait(3000);
  expect(see('pinPad.prompt')).toHaveTextContent('Enter your 4-digit PIN');
});

test('launch awards the medals that an interrupted save lost', async () => {
  const {storage} = await launch({saved: {stars}});
  expect(storage.dataOf('medals')).toHaveProperty('stars-1');
});

test('a slow write is never overtaken, so the latest state wins', async () => {
  const storage = memoryStorage();
  let release;
  const slow = new Promise(resolve => (release = resolve));
  const set = jest
    .fn(storage.set)
    .mockImplementationOnce((...write) =>
      slow.then(() => storage.set(...write)),
    );
  const repository = createRepository({...storage, set});
  const {saved, unread} = await repository.load();

  const first = repository.save({saved: {...saved, stars}, unread});
  await new Promise(setImmediate);
  const second = repository.save({saved, unread});
  release();
  await Promise.all([first, second]);
  expect(storage.dataOf('stars')).toEqual({});
});

test('upgrades run in order from the stored version', () => {
  const upgrades = [
    {stars: text => text.split(',')},
    {},
    {stars: ids => Object.fromEntries(ids.map(id => [id, 0]))},
  ];
  expect(decode('stars', '{"version":1,"data":"a,b"}', upgrades)).toEqual({
    a: 0,
    b: 0,
  });
  expect(decode('stars', '{"version":3,"data":["c"]}', upgrades)).toEqual({
    c: 0,
  });
});
