import {View} from 'react-native';
import {arrange} from '../../styles/arrange';
import AfterFirstFrame from '../layout/AfterFirstFrame';
import Drawing from '../pictures/Drawing';
import {useMonthTallies} from './useMonthTallies';

const HUES = ['ruby', 'sapphire', 'emerald', 'violet'];

function LitPetals() {
  return useMonthTallies().map(
    ({done, total}, month) =>
      done > 0 && (
        <Drawing
          key={month}
          name={`rosette-${HUES[month % HUES.length]}`}
          style={[
            arrange.backdrop,
            {
              opacity: 0.35 + (0.65 * done) / total,
              transform: [{rotate: `${month * 30}deg`}],
            },
          ]}
        />
      ),
  );
}

/** The rose window in small: each petal brightens as its month fills. */
export default function Rosette({size}) {
  return (
    <View>
      <Drawing name="rosette" width={size} />
      <AfterFirstFrame>
        <LitPetals />
      </AfterFirstFrame>
    </View>
  );
}
