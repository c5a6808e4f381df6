import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {PANES, PETAL_OUTLINE} from '../../data/Library/rosePanes';
import {useSaved} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {palette} from '../../styles/palette';
import Backdrop from '../pictures/Backdrop';
import Star from '../pictures/Star';
import {useMonthTallies} from './useMonthTallies';

export const ROSE_UNITS = 400;

/** Moves a centred thing out along a petal; January, 0, points up. */
export const alongPetal = (petal, distance) => ({
  position: 'absolute',
  transform: [{rotate: `${petal * 30}deg`}, {translateY: -distance}],
});

/** The window is one lit bitmap; a single path shades the panes of saints not yet met. */
export default function Rose({size, month, children}) {
  const stars = useSaved('stars');
  const shade = [...PANES].map(([id, {d}]) => (id in stars ? '' : d)).join('');
  return (
    <View style={[arrange.centre, {width: size, height: size}]}>
      <Backdrop name="rose" />
      <View aria-hidden style={arrange.backdrop}>
        <Svg height={size} viewBox="-200 -200 400 400" width={size}>
          <Path
            d={shade}
            fill="#10292e"
            fillOpacity={0.78}
            testID="rose.shade"
          />
          <Path
            d={PETAL_OUTLINE}
            fill="none"
            stroke={palette.amber}
            strokeWidth={3.5}
            transform={`rotate(${(month - 1) * 30})`}
          />
        </Svg>
      </View>
      {useMonthTallies().map(({done, total}, petal) => (
        <Star
          key={petal}
          size={size * 0.055}
          style={[
            alongPetal(petal + 0.5, size * 0.47),
            done < total && styles.waiting,
          ]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({waiting: {opacity: 0.16}});
