import {useEffect, useState} from 'react';
import {onFirstUse} from '../components/layout/onFirstUse';
import {library} from '../data/Library';
import {useServices} from '../data/services';
import {ROUTES} from './routes';

const SETTLE_MS = 500;

const UnseenDrag = onFirstUse(() =>
  require('../components/dragging/UnseenDrag'),
);

const loaders = () => [
  ...Object.values(ROUTES),
  ...Object.keys(library.ids).map(collection => () => library.all(collection)),
  () => require('../components/notices/NoticeToast'),
  ...Object.values(require('./Games/registry').GAMES),
];

/**
 * Once the first page is up, loads the rest in idle moments, so that no tap
 * waits for it. The gesture libraries are slow at their first use too, so
 * one draggable card is mounted and taken away.
 */
export default function WarmUp() {
  const {clock, whenIdle} = useServices();
  const [hasCard, setHasCard] = useState(false);
  useEffect(() => {
    let cancel = clock.schedule(
      () =>
        run([...loaders(), () => setHasCard(true), () => setHasCard(false)]),
      SETTLE_MS,
    );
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
  return hasCard && <UnseenDrag />;
}
