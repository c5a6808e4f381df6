import {useCallback, useMemo, useReducer} from 'react';
import {languageFor} from '../../logic/localization';
import {pauseFor} from '../../logic/screenTime';
import {useServices} from '../services';
import {createActions} from './actions';
import {CONTEXTS} from './hooks';
import {reduce} from './reducers';
import {STARTING_STATE} from './reducers/state';
import {usePersistence} from './usePersistence';
import {useTimekeeping} from './useTimekeeping';

/** Medals wait behind other notices, pauses and the walk's quiet steps. */
const noticeToShow = ({notices, isHushed}, pause) =>
  notices.find(({kind}) => kind !== 'medals') ??
  (isHushed || pause ? undefined : notices[0]);

function Slices({state, send, children}) {
  const {suggestLocale} = useServices();
  const {saved, today, unread} = state;
  const {locale} = saved.settings;
  const pause = pauseFor(saved.usage, today, saved.settings);
  useTimekeeping(state, send);

  const slices = {
    ...saved,
    actions: useMemo(() => createActions(send), [send]),
    language: useMemo(
      () => languageFor(locale ?? suggestLocale()),
      [locale, suggestLocale],
    ),
    today,
    pause,
    notice: noticeToShow(state, pause),
    areSettingsRead: !unread.includes('settings'),
  };
  return Object.entries(CONTEXTS).reduce(
    (inner, [name, Context]) => <Context value={slices[name]}>{inner}</Context>,
    children,
  );
}

/** Draws nothing until storage has been read, so time-up is known before any content. */
export default function Store({children}) {
  const {clock} = useServices();
  const [state, dispatch] = useReducer(reduce, STARTING_STATE);
  const send = useCallback(
    (type, details) =>
      dispatch({...details, type, now: clock.now(), elapsed: clock.elapsed()}),
    [clock],
  );
  usePersistence(state, send);

  return (
    state.saved && (
      <Slices state={state} send={send}>
        {children}
      </Slices>
    )
  );
}
