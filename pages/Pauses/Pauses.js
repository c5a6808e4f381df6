import Covered from '../../components/layout/Covered';
import {usePause} from '../../data/Store/hooks';

const OVERLAYS = {
  timeUp: () => require('./TimeUp').default,
  break: () => require('./Break').default,
};

/** Time-up and the break sit above the pages, which keep their state beneath. */
export default function Pauses({children}) {
  const Overlay = OVERLAYS[usePause()]?.();
  return (
    <>
      <Covered isCovered={Boolean(Overlay)}>{children}</Covered>
      {Overlay && <Overlay />}
    </>
  );
}
