import {useDeferredValue} from 'react';

/** Draws the lower part of a page just after the rest, so that its top shows sooner. */
export default function AfterFirstFrame({children}) {
  return useDeferredValue(true, false) && children;
}
