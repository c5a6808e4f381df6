import {readFileSync, readdirSync} from 'node:fs';
import {movesOf} from '../test/helpers/walk';
import {expect, test} from './helpers/app';

const FOLDER = 'content/eucharist';
const steps = readdirSync(FOLDER)
  .sort()
  .flatMap(file => JSON.parse(readFileSync(`${FOLDER}/${file}`, 'utf8')));

const TO_THE_MAP = ['today.tile.mary', 'mary.walk'];

const WAYS = {
  tapping: (app, move) => app.tap(...move),
  dragging: (app, move) =>
    move.length > 1 ? app.drag(...move) : app.tap(...move),
};

async function openActivity(app, id, options) {
  await app.open(options);
  await app.tap(...TO_THE_MAP, `walkMap.step.${id}`, 'walkStep.next');
}

for (const [way, play] of Object.entries(WAYS)) {
  test(`all 24 steps are walked by ${way}`, async ({app}) => {
    await app.open();
    await app.tap(...TO_THE_MAP, 'walkMap.walkOn');
    for (const {order, activity} of steps) {
      await expect(app.get('walkStep.place')).toHaveText(`Step ${order} of 24`);
      await app.tap('walkStep.next');
      for (const move of movesOf(activity)) {
        await play(app, move);
      }
      await expect(app.get('activity.closing')).toHaveText(activity.closing.en);
      await app.tap('walkStep.next');
    }
    await expect(app.get('walkEnd.tally')).toHaveText('24 of 24 pictures lit');

    // One Back is enough, because walking on never grew the stack.
    await expect(app.get('walkStep')).toBeHidden();
    await app.tap('header.back');
    await expect(app.get('walkMap.place')).toHaveText('Step 24 of 24');
  });
}

test('the Sign of the Cross is traced in one stroke', async ({app, page}) => {
  await openActivity(app, 'enter');
  await app.get('card.start').hover();
  await page.mouse.down();
  const words = {
    forehead: 'Father',
    chest: 'Son',
    'left-shoulder': 'Holy',
    'right-shoulder': 'Spirit. Amen',
  };
  for (const [id, word] of Object.entries(words)) {
    const {x, y} = await app.centreOf(`place.${id}`);
    await page.mouse.move(x, y, {steps: 8});
    await expect(app.get('activity.note')).toContainText(word);
  }
  await page.mouse.up();
  await expect(app.get('activity.closing')).toBeVisible();
});

test('the altar is set by dragging on the smallest phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openActivity(app, 'gifts', {locale: 'fr'});
  for (const move of movesOf(steps.find(({id}) => id === 'gifts').activity)) {
    await app.drag(...move);
  }
  await expect(app.get('activity.note')).toHaveText('L’autel est prêt.');
});

test('a double tap sets one thing on the altar, and is no miss', async ({
  app,
}) => {
  await openActivity(app, 'gifts');
  await app.tap('card.corporal');
  await app.get('place.corporal').dblclick();
  await expect(app.get('activity.note')).toContainText('Now bring the Missal.');
});

test('the place survives a relaunch and a language switch', async ({app}) => {
  await openActivity(app, 'believe');
  await app.tap('walkStep.next');
  await app.relaunch();
  await expect(app.get('today.tile.mary')).toContainText('Step 13 of 24');

  await app.tap('today.language', 'today.language.es', ...TO_THE_MAP);
  await expect(app.get('walkMap.step.believe')).toHaveAccessibleName(
    /recorrido/,
  );
  await app.tap('walkMap.walkOn');
  await expect(app.get('walkStep.place')).toHaveText('Paso 13 de 24');
  await expect(app.get('walkStep.text')).toContainText('preparar el altar');
});

test('a thing in church tells what it is for', async ({app}) => {
  await app.open();
  await app.tap(...TO_THE_MAP, 'walkMap.things', 'things.pyx');
  await expect(app.get('things.text')).toContainText('people who are ill');
});
