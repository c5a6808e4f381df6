import Covered from '../../components/layout/Covered';
import {onFirstUse} from '../../components/layout/onFirstUse';
import {usePause} from '../../data/Store/hooks';

const OVERLAYS = {
  timeUp: onFirstUse(() => require('./TimeUp')),
  break: onFirstUse(() => require('./Break')),
};

/** Time-up and the break sit above the pages, which keep their state beneath. */
export default function Pauses({children}) {
  const Overlay = OVERLAYS[usePause()];
  return (
    <>
      <Covered isCovered={Boolean(Overlay)}>{children}</Covered>
      {Overlay && <Overlay />}
    </>
  );
}
