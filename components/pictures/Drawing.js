import {drawingSource} from '../../data/Library/images';
import Bitmap from './Bitmap';

export default function Drawing({name, ...rest}) {
  return <Bitmap source={drawingSource(name)} {...rest} />;
}
