import {library} from '../../../../data/Library';
import Triptych from '../Triptych';

const portraitOf = id => library.get('saints', id).imageKey;

export default function SaintsKeepsake({round}) {
  return <Triptych imageKeys={round.saintIds.map(portraitOf)} />;
}
