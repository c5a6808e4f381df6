import {StyleSheet} from 'react-native';
import {arrange} from '../../styles/arrange';
import {space, target} from '../../styles/measures';
import {useHasLargeText} from '../layout/useScreen';
import Emblem from '../pictures/Emblem';
import Icon from '../pictures/Icon';
import Copy from '../text/Copy';
import Tappable from './Tappable';
import {TONE_INKS, toneSurfaces} from './tones';

/** `emblem` or `icon` goes before the text and `iconAfter` behind it. Large text takes their room. */
export default function PillButton({
  text,
  tone = 'teal',
  emblem,
  icon,
  iconAfter,
  style,
  ...rest
}) {
  const ink = TONE_INKS[tone];
  const hasRoom = !useHasLargeText();
  return (
    <Tappable
      label={text}
      style={[
        arrange.tightRow,
        styles.pill,
        toneSurfaces[tone],
        rest.disabled && toneSurfaces.disabled,
        style,
      ]}
      {...rest}>
      {hasRoom && emblem && <Emblem name={emblem} size={26} />}
      {hasRoom && icon && <Icon colour={ink} name={icon} />}
      <Copy centred colour={ink} style={arrange.shrink} variant="label">
        {text}
      </Copy>
      {hasRoom && iconAfter && <Icon colour={ink} name={iconAfter} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: target.main / 2,
    justifyContent: 'center',
    minHeight: target.main,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
  },
});
