// A fresh install at the plain address, on the browser's own clock.
import {expect} from './app';

export const madeUpPin = () => String(Date.now()).slice(-4);

/** `at` is an ISO time with its offset. Without a `pin`, that step is skipped. */
export async function install(
  {app, page},
  {at = '2027-10-04T09:00+02:00', locale = 'en', pin} = {},
) {
  await page.clock.install({time: at});
  await page.goto('/');
  await app.tap(`welcome.language.${locale}`, 'welcome.begin');
  await (pin ? app.enterPin(pin + pin) : app.tap('pinSetup.skip'));
  await expect(app.get('today.saint')).toBeVisible();
}

export async function reopen({app, page}, at) {
  await app.setVisibility('hidden');
  await page.clock.setSystemTime(at);
  await app.relaunch();
  await expect(app.get('today.saint')).toBeVisible();
}

export async function answerGate(app, error = 0) {
  const [first, second] = (await app.get('gate.question').textContent()).split(
    '×',
  );
  await app.get('gate.answer').fill(String(first * second + error));
  await app.tap('gate.submit');
}
