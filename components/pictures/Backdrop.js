import {arrange} from '../../styles/arrange';
import Drawing from './Drawing';

export default function Backdrop({name}) {
  return <Drawing name={name} resizeMode="cover" style={arrange.backdrop} />;
}
