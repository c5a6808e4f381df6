import {expect, test} from './helpers/app';

const ROWS = /^saints\.row\.[a-z-]+$/;

test('the calendar reaches 29 February in a common year', async ({app}) => {
  await app.open({date: '2027-03-10'});
  await app.tap(
    'today.tile.saints',
    'calendar.month.previous',
    'calendar.day.02-29',
  );
  await expect(app.get('saint.name')).toContainText('Oswald');
});

test('the list searches, filters and counts', async ({app}) => {
  await app.open({locale: 'fr'});
  await app.tap('today.tile.saints', 'saints.find');
  await app.get('saints.search').fill('(');
  await expect(app.get('saints.empty')).toBeVisible();
  await app.get('saints.search').fill("D'ARC ");
  await expect(app.get(ROWS)).toHaveCount(1);
  await app.tap(
    'saints.row.joan-of-arc',
    'saint.met',
    'header.back',
    'saints.filter.unstarred',
  );
  await expect(app.get(ROWS)).toHaveCount(0);
  await app.get('saints.search').clear();
  await app.tap('saints.filter.starred');
  await expect(app.get(ROWS)).toHaveText([/Jeanne d’Arc/]);
  await expect(app.get('saints.counter')).toHaveText('1/381');
});

test('Met lights one pane of the rose window', async ({app}) => {
  const shadedPanes = async () =>
    (await app.get('rose.shade').getAttribute('d')).match(/M/g).length;
  await app.open();
  await app.tap('today.rose');
  const before = await shadedPanes();
  await app.tap('rose.saint', 'saint.met', 'saint.seeWindow');
  expect(await shadedPanes()).toBe(before - 1);
});

test('the day arrows do not grow the stack', async ({app}) => {
  await app.open();
  await app.tap('today.saint', 'saint.next', 'saint.next', 'saint.previous');
  await expect(app.get('header.title')).toHaveText('5 October');
  await app.tap('header.back');
  await expect(app.get('today.saint')).toBeVisible();
});

test('the word archive holds a week on the first day', async ({app}) => {
  await app.open();
  await app.tap('today.word', 'word.archive');
  await expect(app.get(/^archive\..*\.term$/)).toHaveCount(7);
  const term = await app.get('archive.2027-09-28.term').textContent();
  await app.tap('archive.2027-09-28');
  await expect(app.get('word.term')).toHaveText(term);
});

test('a month’s last pane lights its star, and Today catches up', async ({
  app,
}) => {
  const fullMonths = async () =>
    (await app.get('rose.fullMonths').getAttribute('d')).match(/M/g).length;
  await app.open({scenario: 'ten-years'});
  await app.tap('today.rose');
  expect(await fullMonths()).toBe(11);
  await app.tap('rose.saint', 'saint.met');
  expect(await fullMonths()).toBe(12);
  await app.tap('header.back', 'header.back');
  await expect(app.get('today.stars')).toHaveText('381/381');
});

test('a saint’s calendar button turns an open list to that saint’s month', async ({
  app,
}) => {
  await app.open();
  await app.tap(
    'today.tile.saints',
    'saints.view.list',
    'saints.row.genevieve',
    'header.back',
  );
  await expect(app.get('saints.search')).toBeVisible();
  await app.tap('saints.row.genevieve', 'saint.calendar');
  await expect(app.get('calendar.month.name')).toHaveText('January');
});
