import {act} from '@testing-library/react-native';
import {library} from '../../data/Library';
import {encode} from '../../data/Repository/format';
import {GAME_IDS, NO_GAMES, recordRound} from '../../logic/games/record';
import {range, sum} from '../../logic/lists';
import {launch, see, seek, tapEach} from '../helpers/app';
import {DAY_MS} from '../helpers/childhood';
import {launchStore} from '../helpers/store';

const roundNumber = index => ({
  id: `${1822640400000 + index}-k3x9`,
  gameId: GAME_IDS[index % GAME_IDS.length],
  startedAt: 1822640400000,
  finishedAt: 1822640460000,
  correct: 0,
  total: 10,
});

test('a child who does everything earns all 122 medals, each announced once', async () => {
  const {store, leaveFor, relaunch} = await launchStore();
  const announced = [];
  async function doEach(items, deed) {
    for (const item of items) {
      await deed(item);
      announced.push(...(store.notice?.ids ?? []));
      await act(async () => store.actions.dismissNotice('medals'));
    }
  }
  const action = name => item => act(async () => store.actions[name](item, 0));

  await doEach(library.ids.saints, action('meetSaint'));
  await doEach(
    [...library.ids.stories, ...library.ids.stories],
    action('finishStory'),
  );
  await doEach(library.ids.lessons, action('finishLesson'));
  await doEach(
    range(3).flatMap(() => library.ids.prayers),
    action('toggleFavourite'),
  );
  const wholeBible = {
    ...roundNumber(-1),
    gameId: 'bible-order',
    variant: 'whole-bible',
  };
  await doEach(
    [...range(1000).map(roundNumber), wholeBible],
    action('finishGame'),
  );
  await doEach(range(365), () => leaveFor(DAY_MS));
  await doEach(range(1), () => relaunch());

  expect(announced.sort()).toEqual([...library.ids.medals].sort());
});

test('medals earned together share one toast, which then leaves', async () => {
  const stars = Object.fromEntries(
    library.ids.saints.slice(0, 4).map(id => [id, 1]),
  );
  const phone = await launch({saved: {stars}});
  await tapEach('today.saint', 'saint.met');
  expect(see('notice.medals')).toHaveTextContent(/^3 new medals/);
  await phone.wait(4000);
  expect(seek('notice.medals')).toBeNull();
});

test('12,000 games are all counted, once each, in under 50 KB', () => {
  const games = range(12000).map(roundNumber).reduce(recordRound, NO_GAMES);
  expect(recordRound(games, roundNumber(11999))).toBe(games);
  expect(sum(Object.values(games.counts))).toBe(12000);
  expect(encode(games).length).toBeLessThan(50e3);
});
