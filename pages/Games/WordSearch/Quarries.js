import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {pointOf} from '../../../logic/games/letterGrid';
import {range} from '../../../logic/lists';
import {arrange} from '../../../styles/arrange';
import {palette} from '../../../styles/palette';

const TINTS = ['honey', 'vellum', 'haze', 'vellum', 'lilac', 'vellum'];

/** The pale squares of glass behind the letters, tinted in diamonds from the middle. */
function Quarries({side}) {
  const middle = (side - 1) / 2;
  const squares = TINTS.map(() => '');
  range(side * side).forEach(cell => {
    const {x, y} = pointOf(cell, side);
    const ring = Math.abs(x - middle) + Math.abs(y - middle) - 1;
    squares[ring % TINTS.length] += `M${x} ${y}h1v1h-1z`;
  });
  return (
    <View aria-hidden style={arrange.backdrop}>
      <Svg height="100%" viewBox={`0 0 ${side} ${side}`} width="100%">
        {squares.map((d, index) => (
          <Path
            d={d}
            fill={palette[TINTS[index]]}
            key={index}
            stroke={palette.ledge}
            strokeWidth={0.03}
          />
        ))}
      </Svg>
    </View>
  );
}

export default memo(Quarries);
