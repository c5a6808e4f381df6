import {useEffect} from 'react';
import {library} from '../data/Library';
import {useServices} from '../data/services';
import {ROUTES} from './routes';

const SETTLE_MS = 500;

const listTasks = () => [
  ...Object.values(ROUTES),
  ...Object.keys(library.ids).map(collection => () => library.all(collection)),
  () => require('../components/notices/NoticeToast'),
  ...Object.values(require('./Games/registry').GAMES).map(game => game.load),
];

/** Once the first page is up, loads the rest in idle moments, so that no tap waits for it. */
export function useWarmUp() {
  const {clock, whenIdle} = useServices();
  useEffect(() => {
    let cancel = clock.schedule(() => run(listTasks()), SETTLE_MS);
    function run([task, ...rest]) {
      if (task) {
        cancel = whenIdle(() => {
          task();
          run(rest);
        });
      }
    }
    return () => cancel();
  }, [clock, whenIdle]);
}
