import {memo} from 'react';
import {Platform} from 'react-native';
import {Path} from 'react-native-svg';
import {takeTap} from '../../../components/buttons/taps';
import {useLanguage} from '../../../data/Store/hooks';
import {paints} from '../../../styles/paints';
import {shadeOf} from './layers';

/** On the web, `onPress` logs errors on a shape, and the button role would turn it into an HTML button. */
const tappable = (label, onPress) =>
  Platform.OS === 'web'
    ? {'aria-label': label, role: 'img', onClick: onPress, onPress: null}
    : {accessibilityLabel: label, accessible: true, onPress};

/** A slim region, such as a staff, catches nearby taps with an unseen stroke. */
function Region({region: {id, kind, d, reach}, paint, zoom, onFill}) {
  const {t} = useLanguage();
  const label = [
    t(`games.colour-a-saint.parts.${kind}`),
    t(`games.colour-a-saint.${paint in paints ? `paints.${paint}` : 'blank'}`),
  ].join('. ');
  return (
    <Path
      d={d}
      fill={shadeOf(paint)}
      stroke={reach ? 'transparent' : 'none'}
      strokeLinejoin="round"
      strokeWidth={(2 * reach) / zoom}
      testID={`colouring.region.${id}`}
      {...tappable(label, event => takeTap(event) && onFill(id))}
    />
  );
}

export default memo(Region);
