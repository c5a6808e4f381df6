import {screen} from '@testing-library/react-native';
import {library} from '../../data/Library';
import {LOCALES} from '../../logic/localization';
import {launch, see, seek, tap, tapEach} from '../helpers/app';
import {openPage} from '../helpers/page';
import {movesOf} from '../helpers/walk';

const DAY = 24 * 60 * 60 * 1000;
const steps = library.all('eucharist');

const expectWords = (testID, words) =>
  expect(see(testID)).toHaveTextContent(words, {exact: false});

async function openActivity(id) {
  const phone = await openPage('WalkStep', {id});
  await tap('walkStep.next');
  return phone;
}

test.each(LOCALES)(
  'every step opens in %s, and Next is never locked',
  async locale => {
    const {storage} = await openPage('WalkStep', {id: 'passover'}, {locale});
    for (const {text, responseIds, activity, talk} of steps) {
      expectWords('walkStep.text', text[locale].split('\n\n')[0]);
      responseIds.forEach(id =>
        expectWords(
          `response.${id}`,
          library.get('responses', id).answer[locale],
        ),
      );
      await tapEach('walkStep.next', 'walkStep.talk');
      expectWords('activity.note', activity.prompt[locale]);
      expectWords('walkStep.talk.inside', talk[locale]);
      await tap('walkStep.next');
    }
    expect(see('walkEnd.tally')).toHaveTextContent(/^24 /);
    expect(Object.keys(storage.dataOf('walk').walked)).toEqual(
      library.ids.eucharist,
    );
  },
);

test.each([
  ['last-supper', ['card.gave', 'place.took'], 'Last of all'],
  ['emmaus', ['card.road', 'place.table'], 'Where is the Bible read?'],
  ['ready', ['option.juice'], 'Juice can wait'],
  ['enter', ['place.chest'], 'on the forehead'],
  ['gifts', ['card.missal', 'place.corporal'], 'The corporal goes down first'],
  ['manna', ['activity.scene'], 'in the big basket'],
  ['tabernacle', ['activity.scene'], 'hangs on a chain'],
])('a miss on %s brings a hint and spoils nothing', async (id, miss, hint) => {
  await openActivity(id);
  await tapEach(...miss);
  expectWords('activity.note', hint);
  expect(seek('activity.closing')).toBeNull();
  await tapEach(...movesOf(library.get('eucharist', id).activity).flat());
  expect(see('activity.closing')).toBeOnTheScreen();
});

test('of Confession, only having walked the step is stored', async () => {
  const {storage, clock} = await openActivity('forgiven');
  const others = () => [...storage.texts].filter(([key]) => key !== 'walk');
  const before = others();
  await tapEach(
    ...movesOf(library.get('eucharist', 'forgiven').activity).flat(),
  );
  expect(storage.dataOf('walk')).toEqual({
    place: 'forgiven',
    walked: {forgiven: clock.now()},
  });
  expect(others()).toEqual(before);
});

test('a still moment lasts until the child ends it', async () => {
  const phone = await openActivity('adoration');
  await phone.wait(5 * 60 * 1000);
  expect(seek('activity.closing')).toBeNull();
  await tap('activity.prayed');
  expect(see('activity.closing')).toBeOnTheScreen();
});

test.each(steps.filter(({isQuiet}) => isQuiet))(
  'a medal earned on $id waits until the step is left',
  async ({id}) => {
    const phone = await launch();
    await tapEach('today.tile.mary', 'mary.walk', `walkMap.step.${id}`);
    await phone.leaveFor(DAY);
    expect(phone.storage.dataOf('medals')).toHaveProperty('streak-2');
    expect(seek('notice.medals')).toBeNull();
    await tap('walkStep.next');
    expect(seek('notice.medals')).toBeNull();
    await tap('walkStep.next');
    expect(see('notice.medals')).toBeOnTheScreen();
  },
);

test.each(LOCALES)('the Our Father has no Amen at Mass in %s', async locale => {
  await openPage('WalkStep', {id: 'our-father'}, {locale});
  expect(see('walkStep.prayer')).toHaveTextContent(/ (evil|mal)\.$/i);
});

test('a posture that varies is left to the parish', async () => {
  await openPage('WalkStep', {id: 'consecration'});
  expectWords(
    'walkStep.posture',
    'Follow your parish. A child who cannot kneel can bow.',
  );
});

test('the rehearsal hides each answer until its card is turned, in two languages', async () => {
  await openPage('Rehearsal');
  await tap('rehearsal.alsoIn.es');
  for (const {id, answer} of library.all('responses')) {
    expect(screen.queryByText(answer.en)).toBeNull();
    await tap('rehearsal.turn');
    expectWords(`response.${id}`, answer.en + answer.es);
    await tap('rehearsal.next');
  }
  expect(seek('rehearsal')).toBeNull();
});

test('the window is lit as far as the child has walked, and leads to the first step left', async () => {
  const walk = {place: 'sent', walked: {passover: 1, sent: 2, unknown: 3}};
  await openPage('WalkEnd', undefined, {saved: {walk}});
  expectWords('walkEnd.tally', '2 of 24');
  await tap('walkEnd.walkOn');
  expectWords('walkStep.place', 'Step 2 of 24');
});
