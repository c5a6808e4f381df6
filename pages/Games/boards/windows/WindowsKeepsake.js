import Triptych from '../Triptych';

export default function WindowsKeepsake({round}) {
  return <Triptych imageKeys={round.windows.map(({imageKey}) => imageKey)} />;
}
