import {library} from '../data/Library';
import {expect, test} from './helpers/app';

async function relaunchIn(app, locale) {
  await app.relaunch();
  await app.tap('today.language', `today.language.${locale}`);
}

async function swipe({app, page}, testId, distance) {
  const {x, y} = await app.get(testId).boundingBox();
  await page.mouse.move(x + 170, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 170 + distance, y + 30, {steps: 8});
  await page.mouse.up();
}

test('a story answered all wrong shows the right answers, costs nothing and counts as read', async ({
  app,
}) => {
  const [story, nextStory] = library.all('stories');
  const questions = story.questionIds.map(id => library.get('questions', id));
  await app.open();
  await app.tap(
    'today.saint',
    'saint.met',
    'header.back',
    'today.tile.bible',
    'stories.continue',
  );
  await app.tap(
    'story.window',
    'largePicture',
    ...story.pages.map(() => 'story.next'),
  );
  for (const {correctIndex} of questions) {
    await app.get(`answer.${(correctIndex + 1) % 4}`).dblclick();
    await app.tap('question.next');
  }
  await expect(app.get(/^storyResult\.answer/)).toHaveText(
    questions.map(({choices, correctIndex}) => choices[correctIndex].en),
  );
  await app.tap('storyResult.next');
  await expect(app.get('header.title')).toHaveText(nextStory.title.en);
  await expect(app.get('story.place')).toContainText('Page 1');

  await relaunchIn(app, 'es');
  await expect(app.get('today.stars')).toHaveText('1/381');
  await expect(app.get('today.tile.medals')).toContainText('2 de 122');
  await app.tap('today.tile.bible');
  await expect(app.get('stories.counter')).toContainText('1/126');
  await expect(app.get('stories.continue')).toContainText(nextStory.title.es);
});

test('a saint and their Bible story lead to each other', async ({app}) => {
  const story = library
    .all('stories')
    .find(({saintIds}) => saintIds.includes('matthew'));
  await app.open({date: '2027-09-21'});
  await app.tap(
    'today.saint',
    `saint.bible.${story.id}`,
    ...story.pages.slice(1).map(() => 'story.next'),
    'story.saint.matthew',
  );
  await expect(app.get('saint.name')).toContainText('Matthew');
});

test('a lesson turns by swipe, resumes in another language, and is marked complete', async ({
  app,
  page,
}) => {
  const {pages} = library.get('lessons', 'baptism');
  const open = () =>
    app.tap('today.tile.lessons', 'topics.sacraments', 'lessons.baptism');
  await app.open();
  await open();
  for (const [distance, number] of [
    [-150, 2],
    [-150, 3],
    [150, 2],
  ]) {
    await swipe({app, page}, 'lesson.text', distance);
    await expect(app.get('lesson.place')).toContainText(`Page ${number}`);
  }
  await relaunchIn(app, 'fr');
  await open();
  await expect(app.get('lesson.heading')).toHaveText(pages[1].heading.fr);
  await app.tap(...pages.slice(1).map(() => 'lesson.next'));
  await expect(app.get('lessons.baptism')).toContainText('Terminée');
});

test('a favourite prayer comes first, until it is let go', async ({app}) => {
  await app.open();
  await app.tap(
    'today.tile.prayers',
    'prayers.group.marian',
    'prayers.row.hail-mary',
    'prayer.favourite',
  );
  await relaunchIn(app, 'fr');
  await app.tap('today.tile.prayers');
  await expect(app.get(/^prayers\.row/)).toHaveText([/Je vous salue/]);
  await app.tap('prayers.row.hail-mary', 'prayer.favourite', 'header.back');
  await expect(app.get('prayers.group.classic')).toBeChecked();
});

test('a title of Mary opens its story', async ({app}) => {
  await app.open({locale: 'es'});
  await app.tap('today.tile.mary', 'mary.title.guadalupe');
  await expect(app.get('marianTitle.story')).toContainText('Juan Diego');
});
