// Gear of the boats on the Sea of Galilee: a net too full of fish, and a sail torn by the wind.
import {grow, rod, rods, within} from '../../../engine/cut.js';
import {along, symmetric} from '../../../engine/shapes.js';
import {FINE, beads, paned, points} from '../../shared/ornaments.js';
import {inTurn, spaced} from '../../shared/scenery.js';
import {fish} from '../animals/water.js';

const SHOAL = [
  {glass: 'orange', fins: 'ruby'},
  {glass: 'white', fins: 'sky'},
  {glass: 'gold', fins: 'orange'},
  {glass: 'rose', fins: 'wine'},
  {glass: 'lime', fins: 'green'},
];
const NETTED = points(
  '-56,70,-14 62,72,-20 -124,138,-30 0,128,8 122,140,16 -160,212,20 -50,194,-8 62,200,-14 166,212,-34 -100,272,14 104,274,10 4,276,-6',
);

/** Hangs from two hands, at -90,0 and 90,0. */
export function burstingNet(pen, {cord = 'cream'}) {
  const bag = symmetric('0,30 90,0! 150,70 226,180 196,284 0,330');
  const mesh = spaced(8, 104).flatMap(x => [1, -1].map(way => `${x * 0.5 - way * 70},0 ${x},170 ${x + way * 130},340`));
  const mouth = '-90,0 0,30 90,0';
  pen.glass(grow(bag, 10), cord, {lead: 6});
  pen.glass(bag, 'night', {lead: 4, tone: -0.5});
  NETTED.forEach(([x, y, turn], i) => fish(pen.at(x, y, {scale: 0.62, turn, flip: i % 3 === 1}), inTurn(SHOAL, i)));
  pen.glass(within(rods(mesh, 6), grow(bag, 8)), cord, {lead: 1.6, tone: 0.4});
  pen.glass(rod(mouth, 16), cord, FINE);
  beads(pen, along(mouth, 48), 12, 'brown');
}

/** The origin is the foot of the mast, and the wind blows to the left. */
export function rippedSail(pen, {glass = 'cream', stripe = 'orange'}) {
  pen.glass(rod('0,0 0,-600', 22), 'brown', {lead: 5});
  pen.glass(
    '-130,-530! 130,-570! 104,-460 30,-370! 26,-416! -44,-340! -40,-400! -126,-336! -108,-394! -206,-360! -156,-440',
    x => inTurn([glass, stripe], Math.round((x + 22) / 66)),
    paned('66,-570 46,-480 26,-412', '0,-560 -16,-470 -41,-396', '-66,-550 -80,-460 -109,-390'),
  );
  pen.glass(rod('-146,-528 146,-572', 18), 'brown', FINE);
}
