import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {MONTH_STARS, PANES, PETAL_OUTLINE} from '../../data/Library/rosePanes';
import {useSaved} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {palette} from '../../styles/palette';
import Backdrop from '../pictures/Backdrop';
import {useMonthTallies} from './useMonthTallies';

export const ROSE_UNITS = 400;

/** The window is one lit bitmap; a single path shades the panes of saints not yet met. */
export default function Rose({size, month, children}) {
  const stars = useSaved('stars');
  const shade = [...PANES].map(([id, {d}]) => (id in stars ? '' : d)).join('');
  const fullMonths = useMonthTallies()
    .map(({done, total}, petal) => (done < total ? '' : MONTH_STARS[petal]))
    .join('');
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
          <Path
            d={fullMonths}
            fill={palette.amber}
            stroke={palette.glow}
            strokeLinejoin="round"
            testID="rose.fullMonths"
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
