import {useNotice} from '../../data/Store/hooks';

export default function Notices() {
  const notice = useNotice();
  if (!notice) {
    return null;
  }
  // Required here to keep the toast library out of the start.
  const NoticeToast = require('./NoticeToast').default;
  return <NoticeToast key={notice.kind} notice={notice} />;
}
