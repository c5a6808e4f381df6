import {createRepository} from '../../data/Repository';
import {KEY_NAMES} from '../../data/Repository/keys';
import versionOne from '../fixtures/version-1.json';
import {launchOn, see} from '../helpers/app';
import {standInServices} from '../standIns/services';
import {memoryStorage} from '../standIns/storage';

const stored = () =>
  memoryStorage(
    Object.entries(versionOne).map(([key, value]) => [
      key,
      JSON.stringify(value),
    ]),
  );

test('every key of version 1 opens whole', async () => {
  const {saved, unread} = await createRepository(stored()).load();
  expect(unread).toEqual([]);
  expect(KEY_NAMES.map(key => saved[key])).toEqual(
    KEY_NAMES.map(key => versionOne[key].data),
  );
});

test('a family from version 1 finds its progress on Today', async () => {
  await launchOn(standInServices({at: '2027-10-04T09:00', storage: stored()}));
  const shown = {
    'today.streak': '4 jours',
    'today.bestStreak': '12',
    'today.stars': '2/381',
    'today.tile.bible': '1 sur 126',
    'today.tile.prayers': '1 préférée',
    'today.tile.lessons': '1 sur 41',
    'today.tile.mary': 'Étape 2 sur 24',
  };
  for (const [testID, text] of Object.entries(shown)) {
    expect(see(testID)).toHaveTextContent(text, {exact: false});
  }
});
