import {StyleSheet} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Badge from '../../../components/dragging/Badge';
import Settle from '../../../components/dragging/Settle';
import Star from '../../../components/pictures/Star';
import {useLanguage} from '../../../data/Store/hooks';
import {widened} from '../../../logic/games/spotTheDifference';
import {arrange} from '../../../styles/arrange';
import {radius, target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';

/** On the picture's canvas. */
const [MARGIN, STAR] = [24, 92];

function around(spot, scale, least) {
  const {x, y, width, height} = widened(spot, MARGIN, least / scale);
  return {
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

export function FoundRing({spot, scale}) {
  const size = STAR * scale;
  return (
    <Settle
      scale={1.5}
      style={[
        styles.ring,
        styles.found,
        around(spot, scale, 0),
        {borderWidth: Math.ceil(size / 7)},
      ]}>
      <Star size={size} style={{marginTop: -0.7 * size}} />
    </Settle>
  );
}

export function HintRing({spot, scale, onPress}) {
  const {t} = useLanguage();
  return (
    <Settle
      scale={1.8}
      style={[styles.ring, styles.hinted, around(spot, scale, target.main)]}>
      <Tappable
        label={t('games.spot-the-difference.ring')}
        onPress={onPress}
        style={arrange.fill}
        testID="spot.ring"
      />
      <Badge kind="hinted" />
    </Settle>
  );
}

const styles = StyleSheet.create({
  // Leaded on both sides, so that it shows on glass of any colour.
  ring: {
    borderRadius: radius.round,
    boxShadow: `0px 0px 0px 2px ${palette.lead}, inset 0px 0px 0px 1px ${palette.lead}, 0px 0px 12px 4px ${palette.glow}`,
    position: 'absolute',
  },
  found: {
    alignItems: 'center',
    borderColor: palette.white,
    pointerEvents: 'none',
  },
  hinted: {borderColor: palette.amber, borderWidth: 4},
});
