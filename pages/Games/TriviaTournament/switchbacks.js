// The plan of a path that winds upwards: a level leg for each round, and a bend between legs.
import {range} from '../../../logic/lists';

export function switchbacks({count, width, rise, paneSize}) {
  const roadWidth = Math.round(paneSize * 0.3);
  const bend = paneSize / 2;
  const inset = bend + roadWidth / 2;
  const legs = range(count).map(index => {
    const ends = [inset, width - inset];
    const [from, to] = index % 2 ? ends.reverse() : ends;
    return {
      from,
      to,
      /** How far out the bend after this leg swings. */
      edge: to + Math.sign(to - from) * bend,
      y: paneSize * 0.6 + (count - 1 - index) * rise,
    };
  });
  const bendAfter = ({to, edge, y}) =>
    `Q${edge} ${y} ${edge} ${y - bend}V${y - rise + bend}Q${edge} ${y - rise} ${to} ${y - rise}`;
  const pieces = legs.map(
    (leg, index) => `H${leg.to}${index < count - 1 ? bendAfter(leg) : ''}`,
  );
  return {
    width,
    height: count * rise,
    paneSize,
    roadWidth,
    legs,
    /** The outline of the first so many legs. */
    road: length =>
      `M${legs[0].from} ${legs[0].y}${pieces.slice(0, length).join('')}`,
  };
}

/** The style that centres a square of `size` on a point. */
export const centredOn = (x, y, size) => ({
  position: 'absolute',
  left: x - size / 2,
  top: y - size / 2,
  width: size,
  height: size,
});
