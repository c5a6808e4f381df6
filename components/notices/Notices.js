import {useDeferredValue} from 'react';
import {useNotice} from '../../data/Store/hooks';

export default function Notices() {
  // The tap that earned a medal is answered before its toast is drawn.
  const notice = useDeferredValue(useNotice());
  if (!notice) {
    return null;
  }
  // Required here to keep the toast library out of the start.
  const NoticeToast = require('./NoticeToast').default;
  return <NoticeToast key={notice.kind} notice={notice} />;
}
