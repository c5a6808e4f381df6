import {listRecipes, readRecipe} from '../../art/recipes';
import {library} from '../../data/Library';
import {drawingSource} from '../../data/Library/images';
import {LOCALES} from '../../logic/localization';
import {textsIn} from '../../scripts/content/files';
import {phrasesOf} from '../helpers/texts';

const steps = library.all('eucharist');
const activities = steps.map(({activity}) => activity);
const recipeFiles = Object.fromEntries(
  listRecipes().map(({key, file}) => [key, file]),
);

/** Every value held under one of `keys`, however deep. */
const valuesIn = (tree, ...keys) =>
  Object.entries(typeof tree === 'object' ? tree : {}).flatMap(
    ([key, value]) => (keys.includes(key) ? value : valuesIn(value, ...keys)),
  );

const idsWhere = holds =>
  steps
    .filter(holds)
    .map(({id}) => id)
    .join(' ');

test.each([
  ['discover', 'passover believe tabernacle'],
  ['order', 'last-supper cross forgiven enter word great-amen communion'],
  ['match', 'emmaus holy lamb'],
  ['choose', 'ready gather our-father not-yet sent'],
  ['place', 'manna loaves gifts'],
  ['still', 'consecration thanks adoration'],
])('%s is the activity of: %s', (kind, ids) => {
  expect(idsWhere(({activity}) => activity.kind === kind)).toBe(ids);
});

test('every picture, posture, response and prayer exists', () => {
  const missing = (exists, ...keys) =>
    valuesIn(steps, ...keys).filter(name => !exists(name));
  expect([
    ...missing(key => recipeFiles[key], 'imageKey', 'picture', 'scene'),
    ...missing(pose => drawingSource(`pose-${pose}`), 'poses'),
    ...missing(id => library.get('responses', id), 'responseId', 'responseIds'),
    ...missing(id => library.get('prayers', id), 'prayerId'),
  ]).toEqual([]);
});

test('the Host is only ever looked at: it is on no card, and in no scene that takes a touch', () => {
  const touched = [
    ...valuesIn(activities, 'picture'),
    ...valuesIn(
      activities.filter(({kind}) => kind !== 'still'),
      'scene',
    ),
  ];
  expect(touched).toContain('card-communion-receive');
  expect(touched.filter(key => readRecipe(recipeFiles[key]).showsHost)).toEqual(
    [],
  );
});

test('five steps are quiet, and four postures vary by country', () => {
  expect(idsWhere(({isQuiet}) => isQuiet)).toBe(
    'cross consecration communion thanks adoration',
  );
  expect(idsWhere(({posture}) => posture?.varies)).toBe(
    'consecration great-amen lamb communion',
  );
});

test.each(['our-father', 'not-yet', 'thanks', 'sent'])(
  'no choice on %s is wrong',
  id => {
    expect(valuesIn(library.get('eucharist', id), 'hint')).toEqual([]);
  },
);

test('the response that varies by parish is never asked for', () => {
  expect(valuesIn(activities, 'responseId')).not.toContain(
    'prayer-of-the-faithful',
  );
});

describe.each(LOCALES)('in %s', locale => {
  const texts = textsIn(activities).map(text => text[locale]);

  test('no activity retypes a response', () => {
    const lines = valuesIn(library.all('responses'), 'cue', 'answer').flatMap(
      text => text[locale].split('\n'),
    );
    expect(
      texts.filter(text => lines.some(line => text.includes(line))),
    ).toEqual([]);
  });

  test('nothing tells the child that they are ready', () => {
    const phrases = phrasesOf(locale).filter(([key]) =>
      key.startsWith('walk.'),
    );
    expect([...texts, ...phrases].join(' ')).not.toMatch(
      /you(’re| are) ready|(tu es|te voilà) prêt|estás (list|preparad)/i,
    );
  });
});
