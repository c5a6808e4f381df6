import {useDeferredValue} from 'react';
import {useNotice} from '../../data/Store/hooks';
import {onFirstUse} from '../layout/onFirstUse';

const NoticeToast = onFirstUse(() => require('./NoticeToast'));

export default function Notices() {
  // The tap that earned a medal is answered before its toast is drawn.
  const notice = useDeferredValue(useNotice());
  return notice && <NoticeToast key={notice.kind} notice={notice} />;
}
