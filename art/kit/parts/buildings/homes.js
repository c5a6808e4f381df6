// Houses and villages. `glass` is the wall and `roof` the roof.
import {grow, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, box, oval, range, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {
  archway,
  brickwork,
  casements,
  cupola,
  eachSide,
  inTurn,
  levels,
  masonry,
  openings,
  pitchedRoof,
  portal,
  spaced,
  twinCorners,
  uprights,
} from '../../shared/scenery.js';
import {palm} from '../nature/plants.js';
import {campanile} from './churches.js';

export function hillTown(pen, {glass = ['cream', 'tan', 'light'], roof = 'ruby', ground = 'green'}) {
  pen.glass('-150,0! -100,-120 0,-180 100,-120 150,0!', ground, {cuts: spokes(0, 0, 0, 220, 10)});
  campanile(pen.at(14, -150, {scale: 0.5}), {glass: glass[0], roof});
  points('-46,-146 60,-126 -80,-72 0,-84 82,-44 -30,-16').forEach(([x, y], i) => {
    masonry(pen, x, y, 68, 62, inTurn(glass, i));
    pitchedRoof(pen, x, y - 62, 82, 24, roof, 44);
    openings(pen, [x - 15, x + 15], y - 22, 13, 26);
  });
}

export function timberedHouses(pen, {glass = 'cream', roof = 'ruby', beams = 'chestnut'}) {
  for (const [x, scale] of [
    [58, 0.82],
    [-44, 1],
  ]) {
    const house = pen.at(x, 0, {scale});
    masonry(house, 0, 0, 108, 80, 'tan');
    house
      .glass(twinCorners('0,-290 62,-190 62,-80'), glass, {lead: 6, tone: 0.3})
      .wash(
        rods(
          [...levels([-84, -128, -190]), ...uprights([-22, 22]), ...bothSides(['22,-84 62,-128', '62,-84 22,-128'])],
          7,
        ),
        shade(beams),
      );
    house.glass(rod(points('-68,-184 0,-294 68,-184'), 16), roof, {lead: 5});
    casements(house, [-40, 0, 40], -159, 24);
    casements(house, [0], -220, 24);
    casements(house, [26], -44, 26);
    openings(house, [-22], 0, 34, 62, {glass: roof});
  }
}

function thatch(pen, outline, glass) {
  pen
    .glass(outline, glass, {
      cuts: ['-140,-140 0,-126 140,-140', '-140,-176 0,-162 140,-176'],
      tone: 0.1,
      vary: 0.4,
      lead: 6,
    })
    .lines(
      spaced(17, 14).map(x => `${x * 0.4},-220 ${x * 1.1},-80`),
      2,
      undefined,
      0.4,
    );
}

export function cottage(pen, {glass = 'white', roof = 'gold', door = 'ruby'}) {
  masonry(pen, 50, -170, 28, 52, 'brown');
  masonry(pen, 0, 0, 190, 100, glass);
  thatch(pen, symmetric('0,-192 74,-188 98,-146 112,-90! 40,-90 0,-98'), roof);
  casements(pen, [-60, 60], -52, 30, 'sky');
  openings(pen, [0], 0, 42, 76, {glass: door});
}

export function logCabin(pen, {glass = 'brown', roof = 'forest'}) {
  masonry(pen, 58, -130, 30, 76, 'grey');
  pen.glass(twinCorners('0,-194 92,-120 92,0'), glass, {cuts: levels(spaced(7, 24, -96)), tone: 0.5, vary: 0.4});
  eachSide(pen, side =>
    spaced(5, 24, -60).forEach(y => side.glass(oval(90, y, 13), 'tan', {lead: 4}).dots([[90, y]], 3)),
  );
  pen.glass(rod(points('-112,-114 0,-200 112,-114'), 20), roof, {lead: 5.5, tone: 0.5});
  pen.glass(box(-56, -86, 46, 86), 'chestnut', {lead: 5}).dots([[-20, -42]], 4, shade('gold'));
  casements(pen, [36], -64, 36);
}

export function longhouse(pen, {glass = 'brown', poles = 'tan'}) {
  pen
    .glass('-70,0! -70,-160! 90,-150 144,-110 156,0!', glass, {
      cuts: range(4).map(i => `${i * 44 - 60},-166 ${i * 44 - 4},-110 ${i * 44 + 8},4`),
      vary: 0.4,
    })
    .wash(rods(levels([-40, -82, -122]), 6), shade(poles));
  pen.glass(archway(-70, 0, 144, 162), glass, {cuts: brickwork(-150, -162, 160, 162, 32), tone: 0.7, vary: 0.3});
  portal(pen, -70, 0, 42, 84, {glass: 'black', surround: poles});
}

export function thatchedHut(pen, {glass = 'orange', roof = 'tan'}) {
  pen.glass(box(-80, -104, 160, 104), glass, {lead: 6}).wash(
    rod(
      range(11).map(i => [i * 16 - 80, i % 2 ? -30 : -52]),
      6,
    ),
    shade('cream'),
  );
  openings(pen, [0], 0, 44, 74, {glass: 'umber'});
  thatch(pen, symmetric('0,-232 50,-160 112,-98! 0,-86'), roof);
}

export function flatHouse(pen, {glass = 'cream', door = 'brown', stairs = true}) {
  if (stairs)
    pen.glass(
      [
        [70, 0],
        ...range(5).flatMap(i => points(`${70 + i * 14},${i * 25 - 125} ${84 + i * 14},${i * 25 - 125}`)),
        [140, 0],
      ],
      glass,
      {lead: 5, tone: -0.8},
    );
  masonry(pen, 0, 0, 150, 136, glass).dots(
    spaced(6, 24).map(x => [x, -118]),
    5.5,
    shade('chestnut'),
  );
  pen.glass(box(-80, -150, 160, 17), glass, {lead: 5, tone: -0.5});
  openings(pen, [-26], 0, 44, 84, {glass: door});
  openings(pen, [38], -60, 26, 36);
}

export function bibleVillage(pen, {glass = ['cream', 'tan'], roof = 'orange'}) {
  palm(pen.at(74, -120, {scale: 0.5}));
  cupola(pen, -26, -206, 38, 38, roof);
  points('-26,-118 52,-70 -72,-56 -6,0 88,0 -96,0').forEach(([x, y], i) =>
    flatHouse(pen.at(x, y, {scale: i > 3 ? 0.5 : 0.6, flip: i % 2 === 1}), {glass: inTurn(glass, i), stairs: false}),
  );
}

export function verandaHouse(pen, {glass = 'cream', roof = 'ruby'}) {
  pen.glass(box(-96, -112, 192, 100), glass, BRIGHT);
  pen.glass(box(-20, -86, 40, 72), 'teal', paned('0,-100 0,0'));
  [-62, 62].forEach(x =>
    pen.glass(box(x - 15, -80, 30, 36), 'gold', FINE).lines([-5, 5].map(bar => `${x + bar},-84 ${x + bar},-40`)),
  );
  [-96, -34, 34, 96].forEach(x => pen.glass(box(x - 5, -108, 10, 94), 'brown', FINE));
  pen.glass(box(-108, -16, 216, 16), 'orange', BRIGHT);
  pen.glass(twinCorners('0,-180 62,-180 126,-102 0,-102'), roof, paned(...levels([-154, -128]))).lines(
    spaced(9, 26).map(x => `${x / 2},-180 ${x},-102`),
    3,
    shade(roof, -1),
  );
  pen.glass(twinCorners('0,-226 56,-168 0,-168'), roof, BRIGHT);
  pen
    .glass(twinCorners('0,-206 32,-172 0,-172'), 'tan', FINE)
    .lines(['0,-204 0,-172', '-12,-192 -12,-172', '12,-192 12,-172']);
}

export function lamplitHouse(pen, {glass = 'tan'}) {
  masonry(pen, 0, 0, 220, 190, glass, -0.3);
  pen.glass(slab(-122, -210, 244, 26, 5), glass, BRIGHT).dots(
    spaced(6, 38).map(x => [x, -197]),
    6,
    shade('chestnut'),
  );
  portal(pen, -58, 0, 54, 116, {surround: 'cream'});
  const opening = archway(44, -58, 80, 104);
  pen.glass(grow(opening, 11), 'orange', FINE);
  pen.glass(opening, 'light', {cuts: [...uprights([44]), ...levels([-108])], lead: 5, tone: 0.3, vary: 0.3});
}

export function blazingCottage(pen, {glass = 'cream', roof = 'chestnut'}, drawPart) {
  drawPart(pen, {part: 'cottage', glass, roof, door: 'blue'});
  drawPart(pen, {part: 'tongueOfFire', at: [-54, -168], scale: 0.72, turn: -14});
  drawPart(pen, {part: 'tongueOfFire', at: [56, -164], scale: 0.84, turn: 10});
}
