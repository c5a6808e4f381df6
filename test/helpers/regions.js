// Finds which region of a colouring page a tap lands on, as a device does.
import {inRowsOf} from '../../logic/lists';

function sidesOf(d) {
  return d.match(/M[^z]+/g).flatMap(ring => {
    let [x, y] = [0, 0];
    const points = inRowsOf(2, ring.match(/-?\d+/g).map(Number)).map(
      ([across, down]) => [(x += across), (y += down)],
    );
    return points.map((point, i) => [...points.at(i - 1), ...point]);
  });
}

const isToTheRight = (x, y, [ax, ay, bx, by]) =>
  ay > y !== by > y && x < ax + ((y - ay) * (bx - ax)) / (by - ay);

function distanceTo(x, y, [ax, ay, bx, by]) {
  const [across, down] = [bx - ax, by - ay];
  const along =
    ((x - ax) * across + (y - ay) * down) / (across ** 2 + down ** 2);
  const share = Math.min(1, Math.max(0, along || 0));
  return Math.hypot(ax + share * across - x, ay + share * down - y);
}

/** Gives a function from a point to the id of the foremost region that holds or reaches it. */
export function regionFinder({regions}) {
  const frontFirst = regions
    .map(region => ({...region, sides: sidesOf(region.d)}))
    .reverse();
  return (x, y) =>
    frontFirst.find(({sides, reach}) => {
      const level = sides.filter(
        side =>
          (side[1] >= y - reach || side[3] >= y - reach) &&
          (side[1] <= y + reach || side[3] <= y + reach),
      );
      return (
        level.filter(side => isToTheRight(x, y, side)).length % 2 ||
        level.some(side => distanceTo(x, y, side) < reach)
      );
    })?.id;
}
