import {library} from '../data/Library';
import {addDays} from '../logic/days';
import {feastOn} from '../logic/feastDays';
import {range, sum} from '../logic/lists';
import {expect, test} from './helpers/app';
import {install, reopen} from './helpers/family';

async function expectPicks(app, word, verse) {
  await expect(app.get('today.word.term')).toHaveText(
    library.all('words')[word].term.en,
  );
  await expect(app.get('today.verse.text')).toHaveText(
    library.all('verses')[verse].text.en,
  );
}

async function openOnEach(phone, [first, ...later]) {
  await install(phone, {at: first});
  for (const at of later) {
    await reopen(phone, at);
  }
}

test('a fresh install in French has a streak of 1 and no stars', async ({
  app,
  page,
}) => {
  await install({app, page}, {locale: 'fr'});
  await expect(app.get('today.saint.name')).toHaveText(
    'Saint François d’Assise',
  );
  await expect(app.get('today.streak')).toHaveText('1 jour');
  await expect(app.get('today.stars')).toHaveText('0/381');
});

test('29 February has its saint, who is a bonus on the 28th of a common year', async ({
  app,
  page,
}) => {
  await install({app, page}, {at: '2028-02-29T09:00+01:00'});
  await expect(app.get('today.saint.name')).toContainText('Oswald');
  await reopen({app, page}, '2029-02-28T09:00+01:00');
  await expect(app.get('today.bonusSaint')).toContainText('Oswald');
  await app.tap('today.saint', 'saint.next');
  await expect(app.get('header.title')).toHaveText('29 February');
});

test('Met twice gives one star, which survives a relaunch', async ({
  app,
  page,
}) => {
  await install({app, page});
  await app.tap('today.saint', 'saint.met', 'saint.met', 'header.back');
  await expect(app.get('today.stars')).toHaveText('1/381');
  await app.relaunch();
  await expect(app.get('today.stars')).toHaveText('1/381');
});

test('word and verse hold all day and change at midnight, without a relaunch', async ({
  app,
  page,
}) => {
  await openOnEach(
    {app, page},
    ['22T09:00', '23T09:00', '24T09:00'].map(time => `2027-12-${time}+01:00`),
  );
  await expectPicks(app, 176, 164);
  await reopen({app, page}, '2027-12-24T23:58+01:00');
  await expectPicks(app, 176, 164);
  await page.clock.fastForward('02:00');
  await expectPicks(app, 177, 165);
  await expect(app.get('today.saint.name')).toContainText('Chmielowski');
  await expect(app.get('today.streak')).toHaveText('4 days');
});

test.describe('in Santiago, where 5 September 2027 has no midnight', () => {
  test.use({timezoneId: 'America/Santiago'});
  test('the streak grows to 4, then restarts with a best of 4', async ({
    app,
    page,
  }) => {
    await openOnEach(
      {app, page},
      [3, 4, 5, 6].map(day => `2027-09-0${day}T12:00-03:00`),
    );
    await expect(app.get('today.streak')).toHaveText('4 days');
    await reopen({app, page}, '2027-09-09T12:00-03:00');
    await expect(app.get('today.streak')).toHaveText('1 day');
    await expect(app.get('today.bestStreak')).toHaveText('best: 4');
  });
});

test.describe('in Mexico City', () => {
  test.use({timezoneId: 'America/Mexico_City', locale: 'es-MX'});
  test('midnight in Greenwich changes nothing', async ({app, page}) => {
    await install({app, page}, {at: '2027-12-12T17:58-06:00'});
    await expectPicks(app, 164, 152);
    await reopen({app, page}, '2027-12-12T18:01-06:00');
    await expectPicks(app, 164, 152);
  });

  test('the welcome suggests Spanish', async ({app, page}) => {
    await page.goto('/');
    await expect(app.get('welcome.language.es')).toBeChecked();
  });
});

for (const locale of ['en', 'fr', 'es']) {
  test(`saint, word and verse are all in view on the wordiest day in ${locale}`, async ({
    app,
  }) => {
    const length = day =>
      library.verseOn(day).text[locale].length +
      sum(
        library
          .saintsOn(feastOn(day))
          .map(({name}) => name[locale].length + 60),
      );
    const [date] = range(731)
      .map(i => addDays('2027-01-01', i))
      .sort((a, b) => length(b) - length(a));
    await app.open({date, locale});
    await expect(app.get('today.verse.text')).toBeInViewport({ratio: 1});
  });
}

test('a double tap opens one page, and its second half presses nothing there', async ({
  app,
}) => {
  await app.open();
  await app.get('today.tile.saints').dblclick();
  await expect(app.get('header.title')).toHaveText('Saints');
  await app.tap('header.back');
  await expect(app.get('today.parentLock')).toBeVisible();
});
