// A simulated child, for scenarios and long-run tests.
import {library} from '../../data/Library';
import {KEY_NAMES, KEYS} from '../../data/Repository/keys';
import {createActions} from '../../data/Store/actions';
import {reduce} from '../../data/Store/reducers';
import {STARTING_STATE} from '../../data/Store/reducers/state';
import {pickOne} from '../../logic/chance';
import {feastOn} from '../../logic/feastDays';
import {GAME_IDS} from '../../logic/games/record';
import {paints} from '../../styles/paints';
import {seededRandom} from '../standIns/random';

export const DAY_MS = 24 * 60 * 60 * 1000;
const PAINT_CHOICES = [
  [/\.(face|hands?)-/, ['tanSkin']],
  [/\.(hair|beard)-/, ['brown']],
  [/\.halo-/, ['gold']],
  [/./, Object.keys(paints).filter(name => !name.endsWith('Skin'))],
];
const paintsFor = region =>
  PAINT_CHOICES.find(([part]) => part.test(region))[1];

/** One day's reading and play, through the store's actions. */
export function spendDay(actions, today, now, random) {
  const any = collection => pickOne(library.ids[collection], random);
  function colour(id) {
    const fills = library
      .get('colouring', id)
      .regionIds.map(region => [region, pickOne(paintsFor(region), random)]);
    actions.colourPicture(id, Object.fromEntries(fills));
  }
  function walk(id) {
    actions.openWalkStep(id);
    actions.finishWalkStep(id);
  }
  const pastimes = [
    [0.7, () => library.saintIdsOn(feastOn(today)).forEach(actions.meetSaint)],
    [0.3, () => actions.finishStory(any('stories'), 2)],
    [0.1, () => actions.turnLessonPage(any('lessons'), 3)],
    [0.1, () => actions.finishLesson(any('lessons'))],
    [0.08, () => actions.toggleFavourite(any('prayers'))],
    [0.1, () => walk(any('eucharist'))],
    [0.15, () => colour(any('colouring'))],
    [
      0.9,
      () =>
        actions.finishGame({
          id: `round-${now}`,
          gameId: pickOne(GAME_IDS, random),
          startedAt: now,
          correct: 7,
          total: 10,
        }),
    ],
  ];
  pastimes.forEach(([likelihood, enjoy]) => random() < likelihood && enjoy());
}

/** Every stored key after using the app on most of the `days` before `now`. */
export function progressAfter(days, now) {
  const random = seededRandom(days);
  const empty = Object.fromEntries(
    KEY_NAMES.map(key => [key, KEYS[key].empty]),
  );
  let state = {...STARTING_STATE, saved: empty};
  for (let time = now - days * DAY_MS; time < now; time += DAY_MS) {
    const send = (type, details) => {
      state = reduce(state, {type, now: time, elapsed: 0, ...details});
    };
    if (random() < 0.93) {
      send('foregroundChanged', {isActive: true});
      spendDay(createActions(send), state.today, time, random);
      send('foregroundChanged', {isActive: false, elapsed: 20 * 60 * 1000});
    }
  }
  return state.saved;
}
