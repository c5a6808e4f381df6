// The crowns, haloes and lights that surround Our Lady in her images.
import {rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, polar, range, spokes, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, crosslet} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {rose} from '../nature/plants.js';

const GREEK_LETTERS = {
  mother: ['-34,26 -32,-12! -18,12! -4,-12! -2,26', '14,26 14,-12! 32,-10 32,6 14,9'],
  god: [oval(-18, 7, 15, 20), '-32,7 -4,7', '8,-12 22,8! 36,-12', '22,8 22,26'],
};

/** A halo, centred on the face. */
export function twelveStarHalo(pen, {glass = 'night'}) {
  pen.glass(oval(0, 0, 214), glass, {cuts: spokes(0, 0, 0, 220, 14), tone: 0.1, vary: 0.4});
  pen.glass(oval(0, 0, 150), 'light', FINE).lines(spokes(0, 0, 70, 146, 36), 6, shade('gold', -0.5), 0.5);
  range(12).forEach(i =>
    pen.at(0, 0, {turn: ((i - 5.5) * 360) / 16}).glass(star(0, -180, 33, 15, 5), 'light', {lead: 3, tone: 0.4}),
  );
}

/** A jewelled sunburst, centred on the face. */
export function jewelledAureole(pen) {
  range(32).forEach(i => {
    const reach = i % 2 ? 290 : 340;
    pen
      .at(0, 0, {turn: i * 11.25})
      .glass(points(`-17,-170 -23,-236 0,${-reach} 23,-236 17,-170`), i % 2 ? 'light' : 'gold', BRIGHT);
  });
  pen.glass(oval(0, 0, 206), 'gold', BRIGHT);
  beads(pen, along(oval(0, 0, 186), 48.6), 12, 'ruby', 'white', 'green', 'white');
  pen.glass(oval(0, 0, 166), 'sky', {cuts: spokes(0, 0, 0, 170, 16), lead: 5, vary: 0.4});
}

/** A closed crown, standing on its band. */
export function archedCrown(pen, {lining = 'ruby'}) {
  pen.glass(symmetric('0,-96 50,-106 82,-74 56,-10! 0,-14'), lining, {lead: 4});
  for (const arch of [...bothSides(['54,-14 84,-72 54,-108 0,-96', '26,-16 42,-70 26,-98 0,-96']), '0,-16 0,-96']) {
    pen.glass(rod(arch, 17), 'gold', FINE).dots(along(arch, 15), 3.8, shade('white', 1));
  }
  pen.glass(taper('-62,-8 0,-16 62,-8', 28), 'gold', FINE);
  beads(pen, points('-38,-12 0,-16 38,-12'), 8, 'green', 'ruby');
  crosslet(pen, 0, -146, 0.5);
  beads(pen, [[0, -114]], 15, 'sky');
}

/** The Greek abbreviations on an icon of the Mother of God: `word` is mother or god. */
export function iconMonogram(pen, {word = 'mother', glass = 'ruby'}) {
  pen.glass(oval(0, 0, 66), 'gold', BRIGHT).dots(along(oval(0, 0, 60), 19), 2.8, shade('white', 1));
  pen
    .glass(oval(0, 0, 53), glass, {lead: 4, tone: -0.3})
    .wash(rods([...GREEK_LETTERS[word], '-22,-26 -10,-31 10,-26 22,-31'], 7), shade('light', 0.6));
}

/** Five decades around the origin, with a rose for each Our Father, open at the foot. */
export function rosaryArch(pen, {glass = 'white'}) {
  const place = step => {
    const [x, y] = polar(0, 0, 1, (step - 32.5) * 4.3);
    return [x * 288, y * 385];
  };
  range(5).forEach(decade =>
    beads(
      pen,
      range(10).map(bead => place(decade * 13 + bead + 2)),
      13.5,
      glass,
    ),
  );
  range(6).forEach(i => rose(pen.at(...place(i * 13), {scale: 0.85}), {glass: i % 5 ? 'rose' : 'ruby'}));
}
