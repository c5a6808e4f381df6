import {useDeferredValue} from 'react';
import {PROGRESS_KEYS} from '../Repository/keys';
import {CONTEXTS, useSaved} from './hooks';

function Slice({name, lags, children}) {
  const latest = useSaved(name);
  const deferred = useDeferredValue(latest);
  const Context = CONTEXTS[name];
  return <Context value={lags ? deferred : latest}>{children}</Context>;
}

/** While it `lags`, its children hear of new progress just after the rest of the app has drawn it. */
export default function LaggingProgress({lags, children}) {
  return PROGRESS_KEYS.reduce(
    (inner, name) => (
      <Slice lags={lags} name={name}>
        {inner}
      </Slice>
    ),
    children,
  );
}
