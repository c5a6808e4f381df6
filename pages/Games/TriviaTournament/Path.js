import {View} from 'react-native';
import Svg, {Path as Line} from 'react-native-svg';
import {arrange} from '../../../styles/arrange';
import {palette} from '../../../styles/palette';
import Leg from './Leg';
import WalkingLamp from './WalkingLamp';

export default function Path({plan, stages, results}) {
  const {width, height, road, roadWidth, legs} = plan;
  const climbed = results.length;
  const line = (length, colour, strokeWidth) => (
    <Line
      d={road(length)}
      fill="none"
      stroke={palette[colour]}
      strokeLinecap="round"
      strokeWidth={strokeWidth}
    />
  );
  return (
    <View style={{width, height}}>
      <View aria-hidden style={arrange.backdrop}>
        <Svg height={height} width={width}>
          {line(legs.length, 'vigil', roadWidth)}
          {line(legs.length, 'stone', roadWidth - 5)}
          {climbed > 0 && line(climbed, 'amber', roadWidth - 5)}
        </Svg>
      </View>
      {stages.map((stage, index) => (
        <Leg
          answers={results[index]}
          isNew={index === climbed - 1}
          isNext={index === climbed}
          key={stage.id}
          leg={legs[index]}
          paneSize={plan.paneSize}
          stage={stage}
        />
      ))}
      <WalkingLamp climbed={climbed} plan={plan} />
    </View>
  );
}
