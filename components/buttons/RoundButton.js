import {arrange} from '../../styles/arrange';
import {radius, target} from '../../styles/measures';
import Icon from '../pictures/Icon';
import Tappable from './Tappable';
import {TONE_INKS, toneSurfaces} from './tones';

export default function RoundButton({
  icon,
  tone = 'light',
  colour = TONE_INKS[tone],
  size = target.least,
  ...rest
}) {
  const shape = {borderRadius: radius.round, height: size, width: size};
  return (
    <Tappable
      style={[
        arrange.centre,
        toneSurfaces[tone],
        rest.disabled && toneSurfaces.disabled,
        shape,
      ]}
      {...rest}>
      <Icon colour={colour} name={icon} size={26} />
    </Tappable>
  );
}
