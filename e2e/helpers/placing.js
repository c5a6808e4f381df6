// Plays the games in which cards go to their places.
import {test as base, expect} from './app';

function play(app, page) {
  const cards = app.get(/^card\./);
  const hand = () =>
    cards.evaluateAll(views =>
      views.map(view => view.dataset.testid.replace('card.', '')),
    );

  async function pickUp(id) {
    await app.get(`card.${id}`).hover();
    await page.mouse.down();
  }

  async function carryTo(id) {
    const {x, y} = await app.centreOf(`place.${id}`);
    await page.mouse.move(x, y, {steps: 4});
  }

  /** In the middle of the stage, a place is clear of the edges that scroll. */
  const centre = id =>
    app
      .get(`place.${id}`)
      .evaluate(view => view.scrollIntoView({block: 'center'}));

  async function drag(id, placeId = id) {
    await pickUp(id);
    await centre(placeId);
    await carryTo(placeId);
    await page.mouse.up();
  }

  /** A finger's drag, ending in `touchEnd` or `touchCancel`. */
  async function swipe(id, ending = 'touchEnd') {
    const screen = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      screen.send('Input.dispatchTouchEvent', {type, touchPoints});
    await centre(id);
    const from = await app.centreOf(`card.${id}`);
    await touch('touchStart', from);
    await touch('touchMove', {x: from.x, y: from.y - 20});
    await touch('touchMove', await app.centreOf(`place.${id}`));
    // Lifted at speed, it would be a fling, and Chromium ignores the tap after one.
    await page.waitForTimeout(150);
    await touch(ending);
  }

  /** Places every card left in this puzzle by `move(id)`. */
  async function solve(move = drag) {
    await expect(cards.first()).toBeVisible();
    for (let [id] = await hand(); id; [id] = await hand()) {
      await move(id);
      await expect(app.get(`card.${id}`)).toHaveCount(0);
    }
  }

  return {
    hand,
    pickUp,
    carryTo,
    drag,
    swipe,
    solve,
    tap: id => app.tap(`card.${id}`, `place.${id}`),
    note: app.get('placing.note'),
    count: app.get('placing.count'),
    async open(gameId, choice, options) {
      await app.open(options);
      await app.tap(
        'today.tile.games',
        `games.${gameId}`,
        `game.choice.${choice}`,
      );
      await expect(app.get('game.how')).toBeHidden();
    },
    /** Solves a puzzle with each of `moves`, which leads to the results. */
    async finish(...moves) {
      for (const move of moves) {
        await solve(move);
        await app.tap('placing.next');
      }
      await expect(app.get('results')).toBeVisible();
    },
  };
}

export const test = base.extend({
  board: ({app, page}, runTest) => runTest(play(app, page)),
});

export {expect};
