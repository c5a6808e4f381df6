import fc from 'fast-check';
import {library} from '../../../data/Library';
import {LOCALES} from '../../../logic/localization';
import {fits} from '../../../logic/placing';
import {
  NOTHING_TRACED,
  readChoices,
  sceneCards,
  traceTo,
  withTouch,
} from '../../../logic/walk/activities';
import {frameOf} from '../../../logic/walk/scenes';
import {activityIn, saidAt} from '../../../logic/walk/words';
import {forAll} from '../../helpers/property';

const activityOf = (id, locale = 'en') =>
  activityIn(
    locale,
    library.get('eucharist', id).activity,
    library.all('responses'),
  );

describe('choosing', () => {
  const choose = (stepId, ...ids) =>
    readChoices(activityOf(stepId).options, ids.reduce(withTouch, []));

  test('needs every good option, and a miss takes nothing away', () => {
    expect(choose('ready', 'water', 'water', 'juice')).toMatchObject({
      chosenIds: ['water'],
      isComplete: false,
      last: {id: 'juice'},
    });
    expect(choose('ready', 'medicine', 'juice', 'water').isComplete).toBe(true);
  });

  test('allows a change of mind where every option is good', () => {
    expect(choose('our-father', 'nod', 'wave', 'nod')).toMatchObject({
      chosenIds: ['nod'],
      isComplete: true,
    });
  });
});

describe('tracing the Sign of the Cross', () => {
  const {spots} = activityOf('enter').trace;
  const IN_ORDER = ['forehead', 'chest', 'left-shoulder', 'right-shoulder'];
  const trace = ids =>
    ids.reduce((tracing, id) => traceTo(spots, tracing, id), NOTHING_TRACED);

  test('waits at a wrong shoulder, and lets a finger linger', () => {
    expect(trace(['forehead', 'chest', 'right-shoulder'])).toEqual({
      count: 2,
      hasMissed: true,
    });
    expect(trace(['forehead', 'forehead'])).toEqual({
      count: 1,
      hasMissed: false,
    });
  });

  test('can be finished whatever was touched before', () => {
    forAll(fc.array(fc.constantFrom(null, ...IN_ORDER)), touches => {
      expect(trace([...touches, ...IN_ORDER])).toEqual({
        count: 4,
        hasMissed: false,
      });
    });
  });

  test('is mirrored: the left shoulder is on the left of the screen', () => {
    expect(spots[2].box[0]).toBeLessThan(spots[3].box[0]);
  });
});

test('any share feeds any family, but each thing has its own place on the altar', () => {
  const fitting = id => {
    const cards = sceneCards(activityOf(id).things);
    return cards.filter(card => fits(card, cards[0])).map(card => card.id);
  };
  expect(fitting('loaves')).toEqual(['share-1', 'share-2', 'share-3']);
  expect(fitting('gifts')).toEqual(['corporal']);
});

test.each(LOCALES)('phrases of the Mass add up to its words in %s', locale => {
  const {cue, answer} = library.get('responses', 'sign-of-the-cross');
  expect(saidAt(activityOf('enter', locale).trace.spots)).toBe(
    `${cue[locale]} ${answer[locale]}`,
  );
  const ordered = activityOf('great-amen', locale).cards.map(({name}) => name);
  expect(ordered.join('\n')).toBe(
    library.get('responses', 'mystery-of-faith').answer[locale],
  );
});

test('a small spot grows about its centre to fit a finger', () => {
  expect(frameOf([400, 500, 100, 400], 200, 48)).toMatchObject({
    left: 76,
    top: 75,
    width: 48,
    height: 100,
  });
});

test('the Sign of the Cross names the Holy Spirit across both shoulders', () => {
  const {activity} = library.get('eucharist', 'enter');
  const shoulders = locale =>
    activityIn(locale, activity, library.all('responses'))
      .trace.spots.slice(2)
      .map(({says}) => says.name);
  expect(shoulders('en')).toEqual(['and of the Holy', 'Spirit. Amen.']);
  expect(shoulders('fr')).toEqual(['et du Saint-', 'Esprit. Amen.']);
});
