// The time limit against an independent tally, over random days.
import {act, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {dayOf, msUntilMidnight} from '../../logic/days';
import {launchStore} from '../helpers/store';
import {forAllAsync} from '../helpers/property';

const seconds = (min, max) => fc.integer({min, max}).map(count => count * 1000);
const step = fc.oneof(
  {weight: 4, arbitrary: fc.tuple(fc.constant('use'), seconds(1, 900))},
  fc.tuple(fc.constant('away'), seconds(1, 2400)),
  fc.tuple(fc.constant('limit'), fc.constantFrom(null, 15, 30, 45)),
  fc.constant(['relaunch']),
  fc.constant(['unlock']),
);

test('content is blocked exactly when the allowance is spent', async () => {
  const seen = {blocked: 0, midnights: 0};
  await forAllAsync(
    60,
    fc.array(step, {minLength: 20, maxLength: 40}),
    async steps => {
      const phone = await launchStore({
        at: '2027-10-04T22:30',
        settings: {dailyLimitMin: 15},
      });
      const {clock, store} = phone;
      let [limit, usedMs, grant] = [15, 0, 0];
      const isSpent = () => usedMs >= Math.max(limit, grant) * 60000;

      const run = {
        async use(ms) {
          const untilMidnight = msUntilMidnight(clock.now());
          usedMs = ms < untilMidnight ? usedMs + ms : ms - untilMidnight;
          await phone.wait(ms);
        },
        async away(ms) {
          usedMs = ms < msUntilMidnight(clock.now()) ? usedMs : 0;
          await phone.leaveFor(ms);
        },
        async limit(minutes) {
          grant = (minutes ?? Infinity) < limit ? 0 : grant;
          limit = minutes ?? Infinity;
          await act(async () => store.actions.chooseLimit(minutes));
        },
        async unlock() {
          if (isSpent()) {
            grant = Math.floor(usedMs / 60000) + 15;
            await act(async () => store.actions.grantMinutes());
          }
        },
        relaunch: () => phone.relaunch(),
      };

      for (const [name, amount] of steps) {
        const day = dayOf(clock.now());
        await run[name](amount);
        if (dayOf(clock.now()) !== day) {
          grant = 0;
          seen.midnights += 1;
        }
        seen.blocked += isSpent();
        expect(store.pause).toBe(isSpent() ? 'timeUp' : null);
      }
      screen.unmount();
    },
  );
  expect(Math.min(seen.blocked, seen.midnights)).toBeGreaterThan(30);
});
