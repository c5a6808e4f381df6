import {useEffect} from 'react';
import {library} from '../data/Library';
import {useServices} from '../data/services';
import {GAMES} from './Games/registry';
import {ROUTES} from './routes';

const SETTLE_MS = 500;

const TASKS = [
  ...Object.values(ROUTES),
  ...Object.keys(library.ids).map(collection => () => library.all(collection)),
  () => require('../components/notices/NoticeToast'),
  ...Object.values(GAMES).map(game => game.load),
];

/** Once the first page is up, loads the rest in idle moments, so that no tap waits for it. */
export function useWarmUp() {
  const {clock, whenIdle} = useServices();
  useEffect(() => {
    let cancel = clock.schedule(() => runFrom(0), SETTLE_MS);
    function runFrom(index) {
      if (index < TASKS.length) {
        cancel = whenIdle(() => {
          TASKS[index]();
          runFrom(index + 1);
        });
      }
    }
    return () => cancel();
  }, [clock, whenIdle]);
}
