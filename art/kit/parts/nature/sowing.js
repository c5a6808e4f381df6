// A sower's basket, the seed he throws, and the path where the birds find it.
import {join, rod} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {jitter} from '../../../engine/pen.js';
import {along, bothSides, petal, symmetric} from '../../../engine/shapes.js';
import {birdLegs, ringedEyes} from '../../shared/creatures.js';
import {paned, points} from '../../shared/ornaments.js';

function grain(pen, x, y, turn) {
  pen.at(x, y, {turn}).glass(petal('0,-15 0,0 0,15', 17), 'gold', {lead: 3.5, tone: 0.6});
}

/** Seed fanning down and to the right from a hand at the origin. */
export function castSeed(pen) {
  ['0,20 -4,130 -30,270', '20,10 50,120 50,300', '36,-4 100,90 124,260', '40,-26 130,10 180,120'].forEach(arc =>
    along(arc, 46).forEach(([x, y]) => grain(pen, x + jitter(x, y) * 8, y, jitter(y, x) * 30 - 50 + y / 5)),
  );
}

export function seedBasket(pen, {glass = 'brown'}) {
  pen
    .glass('-92,-30! -50,-70 0,-82 50,-70 92,-30!', 'gold', {lead: 5, tone: 0.5})
    .dots(points('-56,-50 -30,-62 -22,-46 2,-68 10,-50 34,-62 56,-48'), 4.5, shade('brown'));
  pen
    .glass(symmetric('0,-30 100,-30! 84,36 50,66! 0,68'), glass, paned('-110,4 0,14 110,4', '-110,34 0,44 110,34'))
    .lines(bothSides(['16,-26 12,66', '48,-26 36,66', '78,-26 58,60']), 4, shade('tan', 0.6));
  pen.glass(rod('-100,-30 0,-24 100,-30', 18), 'tan', {lead: 5, tone: 0.3});
}

/** A strip of beaten earth across the window. */
export function troddenPath(pen, {glass = 'cream', seeded = true}) {
  pen.glass('-420,10! -200,-6 60,10 240,60 330,160! -420,160!', glass, {
    cuts: ['-220,-20 -260,170', '-60,-20 -70,170', '90,-10 120,170'],
    tone: -0.5,
    vary: 0.4,
  });
  if (seeded)
    points('-150,72 -112,58 -76,76 -36,60 0,76').forEach(([x, y]) => grain(pen, x, y, 80 + jitter(x, y) * 40));
}

export function peckingBird(pen, {glass = 'black'}) {
  birdLegs(pen, 44, 'orange');
  pen.glass('-30,-92! -104,-140! -104,-118! -118,-104! -40,-60!', glass, {lead: 5, tone: -0.2});
  pen.glass('84,-50! 100,-6! 62,-32!', 'orange', {lead: 4, tone: 0.6});
  const body = join('-58,-88 0,-104 52,-84 54,-48 4,-32 -40,-50', '36,-70 64,-88 90,-64 76,-34 46,-36');
  ringedEyes(pen.glass(body, glass, {lead: 5.5, tone: 0.6}), [[70, -60]], 5);
  pen
    .glass('28,-74 -4,-94 -74,-98! -36,-60 6,-52', 'night', {lead: 4.5, tone: 0.5})
    .lines(['10,-78 -20,-84 -52,-90', '4,-64 -20,-68 -40,-76'], 3, LEAD);
}
