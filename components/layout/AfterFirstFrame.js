import {useDeferredValue} from 'react';

/** Draws a page's lower part or small ornaments just after the rest, so that it opens sooner. */
export default function AfterFirstFrame({children}) {
  return useDeferredValue(true, false) && children;
}
