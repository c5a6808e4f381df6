// Every browser test takes `app` from here, and so fails on a console error or an outside request.
import {test as base, expect} from '@playwright/test';

/** The app takes a second tap in the same place, sooner than this, for a double tap. */
const DOUBLE_TAP_MS = 330;

function drive(page) {
  let lastTap = {};
  const get = testId => page.getByTestId(testId).filter({visible: true});

  async function centreOf(testId) {
    const {x, y, width, height} = await get(testId).boundingBox();
    return {x: x + width / 2, y: y + height / 2};
  }

  /** Taps each in turn, at a person's pace where two taps fall in one place. */
  async function tap(...testIds) {
    for (const testId of testIds) {
      await get(testId).scrollIntoViewIfNeeded();
      const {x, y} = await centreOf(testId);
      if (Math.hypot(x - lastTap.x, y - lastTap.y) < 40) {
        await page.waitForTimeout(
          Math.max(0, lastTap.at + DOUBLE_TAP_MS - Date.now()),
        );
      }
      await get(testId).click();
      lastTap = {x, y, at: Date.now()};
    }
  }

  /** `options` are the preview's address options. */
  function visit(options) {
    const query = {
      scenario: 'first-day',
      date: '2027-10-04',
      seed: 1,
      ...options,
    };
    return page.goto(`/?${new URLSearchParams(query)}`);
  }

  const setVisibility = value =>
    page.evaluate(state => {
      Object.defineProperty(document, 'visibilityState', {
        value: state,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);

  return {
    get,
    tap,
    centreOf,
    setVisibility,
    visit,
    async open(options) {
      await visit(options);
      await expect(get('today.saint')).toBeVisible();
    },
    enterPin: pin => tap(...[...pin].map(digit => `pinPad.key.${digit}`)),
    async drag(fromId, toId) {
      await get(fromId).scrollIntoViewIfNeeded();
      const [from, to] = [await centreOf(fromId), await centreOf(toId)];
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(to.x, to.y, {steps: 12});
      await page.mouse.up();
    },
    /** As on a phone, the app goes to the background, and has a moment there, before it quits. */
    async relaunch() {
      await setVisibility('hidden');
      await page.waitForTimeout(500);
      await page.reload();
    },
  };
}

export const test = base.extend({
  async app({page, baseURL}, runTest) {
    const faults = [];
    page.on(
      'console',
      message => message.type() === 'error' && faults.push(message.text()),
    );
    page.on('pageerror', error => faults.push(error.stack));
    await page.route(
      url => url.origin !== baseURL,
      route => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(drive(page));
    expect(faults).toEqual([]);
  },
});

export {expect};
