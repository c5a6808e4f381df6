import {useDeferredValue} from 'react';

export const useIsPastFirstFrame = () => useDeferredValue(true, false);

/** Draws a page's lower part or small ornaments just after the rest, so that it opens sooner. */
export default function AfterFirstFrame({children}) {
  return useIsPastFirstFrame() && children;
}
