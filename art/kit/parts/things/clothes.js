// Cloaks, coats and other garments apart from their wearers.
import {rod, rods, scallop, within} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, petal, range, spokes, star, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide, spaced, staggered} from '../../shared/scenery.js';

const TUFTS = staggered(44, 38)
  .map(([x, y]) => [x - 400, y - 400])
  .filter(([x]) => Math.abs(x) < 260)
  .map(([x, y]) => `${x},${y} ${x + 1},${y + 11} ${x + 7},${y + 20}`);

function hairyCloth(pen, outline, cuts, tone = 0.6) {
  pen.glass(outline, 'chestnut', {cuts, tone, vary: 0.35}).lines(TUFTS, 3.5, shade('tan'), 0.45);
}

const shaggyHem = (pen, line) => pen.glass(scallop(rod(line, 14), 8), 'brown', {lead: 5, tone: 0.7});

export function fallingMantle(pen) {
  hairyCloth(pen, '-44,-130! 0,-146 44,-130! 96,110! 0,96 -84,120!', [], -0.8);
  for (const [flip, turn] of [
    [false, -6],
    [true, 4],
  ]) {
    const side = pen.at(0, -100, {flip, turn});
    hairyCloth(side, '44,-30! 88,4 116,90 180,170! 146,206 100,204 56,240! 26,120 0,0!', [
      '40,-20 80,100 148,214',
      '20,-10 56,120 96,216',
    ]);
    ['180,170 146,206 100,204 56,240', '0,0 28,-10 48,-32'].forEach(line => shaggyHem(side, line));
  }
  beads(pen, [[0, -98]], 15, 'gold');
}

/** Drawn over the head and across the mouth of a figure facing right, whose neck is at the origin. */
export function mufflingMantle(pen) {
  hairyCloth(
    pen,
    '-176,120! -138,-40 -122,-180 -66,-254 20,-270 96,-232 128,-140 134,10! 92,-20! 88,-160 20,-212 -62,-170 -82,-70! -40,80!',
    ['-150,110 -108,-60 -94,-180 10,-240 104,-176 112,0'],
    0.2,
  );
  hairyCloth(pen, '-104,-20! -30,-10 40,-48 122,-56! 160,40 170,200! 20,300 -196,330! -190,200 -168,70', [
    '128,-44 10,50 -170,50',
    '132,-36 30,130 -196,170',
    '138,-24 60,200 -200,270',
  ]);
  ['-104,-18 -30,-6 40,-44 122,-52', '170,200 20,300 -196,330'].forEach(line => shaggyHem(pen, line));
}

const STRIPES = ['ruby', 'orange', 'gold', 'green', 'blue', 'violet'];

function braid(pen, line, width) {
  pen.glass(rod(line, width), 'light', BRIGHT).dots(along(line, 22), 4.5, shade('ruby'));
}

/** Fills `cloth` with stripes; `edge(i)` gives the two ends of the seam before stripe i. */
function striped(pen, cloth, edge) {
  for (const i of range(STRIPES.length))
    pen.glass(within(cloth, [...points(edge(i)), ...points(edge(i + 1)).reverse()]), STRIPES[i], {
      lead: 5.5,
      tone: 0.25,
    });
}

/** Laid from the neck, over a figure whose wrists are at (±330, 150). */
export function flaredRainbowCoat(pen) {
  eachSide(pen, side => {
    const wideSleeve = '84,10! 140,34 216,108 304,112! 300,250 276,392! 190,330 100,220!';
    const panel = '44,-8! 112,22! 116,170 108,320! 176,540 290,770! 160,812 14,822! 8,320! 8,110!';
    striped(side, wideSleeve, i => `${96 + i * 40},0 ${84 + i * 35},400`);
    braid(side, '302,114 298,250 276,388', 22);
    striped(side, within(panel, points('0,-20 300,-20 300,330 0,330')), i => `${i * 24},-20 ${i * 20},330`);
    striped(side, panel, i => `${i * 20},320 ${i * 54},830`);
    braid(side, '10,814 160,802 284,764', 28);
    braid(side, '48,-2 30,56 0,112', 22);
  });
  braid(pen, '0,112 0,814', 24);
  pen
    .glass(rod('-102,318 0,328 102,318', 36), 'ruby', BRIGHT)
    .dots(along('-102,318 0,328 102,318', 29), 6, shade('light'));
}

/** A cloak tied to a staff and filled with wind. The origin is the grip. */
export function cloakSail(pen, {glass = 'black', lining = 'white'}) {
  const folds = ['0,-350 50,-170 62,40 20,300', '0,-350 104,-190 124,20 30,300', '0,-356 150,-210 176,0 40,300'];
  pen.glass('0,-350! 120,-100 30,300! 30,110 22,-120', lining, BRIGHT);
  pen
    .glass('0,-356! 130,-300 214,-150 222,30 150,200 26,304! 72,110 62,-130', glass, {
      cuts: folds,
      tone: 0.4,
      vary: 0.5,
    })
    .lines(['110,-286 180,-170 198,-20', '120,-190 150,-50 132,110'], 6, shade('steel'), 0.7);
  pen.glass(rods(['0,-420 0,400', '-28,-392 28,-392'], 18), 'brown', paned('-20,-160 20,-170', '-20,160 20,150'));
  for (const y of [-346, 296]) {
    pen.glass(petal(`0,${y} -22,${y + 22} -28,${y + 56}`, 22), glass, FINE);
    pen.glass(oval(4, y, 23, 16), glass, FINE);
  }
}

/** Held up by its shoulders, with the origin at the neck. */
export function giftChasuble(pen, {glass = 'white', trim = 'gold', stars = 'blue'}) {
  const outline = symmetric('0,14 30,-6! 88,12! 128,66 166,146! 122,184! 104,262 66,306 0,320');
  const cloth = pen.glass(outline, glass, paned('-88,8 -102,110 -124,190', '88,8 102,110 124,190'));
  for (const [x, y] of points('-60,130 60,130 -66,194 66,194 -52,258 52,258'))
    cloth.wash(star(x, y, 19, 7, 4), shade(stars));
  const orphreys = ['0,20 0,330', '0,112 -80,2', '0,112 80,2'];
  pen.glass(within(rods(orphreys, 32), outline), trim, FINE).dots(
    orphreys.flatMap(line => along(line, 26)),
    5,
    shade('ruby'),
  );
  pen.glass(oval(0, 8, 44, 26), trim, FINE);
  pen.glass(oval(0, 4, 29, 14), stars, FINE);
  beads(pen, [[0, 108]], 21, stars);
}

/** Laid over an open or resting hand: wrist at the origin, fingers up, thumb to the left. */
export function fingerlessMitt(pen, {glass = 'chestnut'}) {
  pen
    .glass('-23,2! -29,-16 -45,-38! -29,-50! -28,-68! 0,-74 33,-62! 29,-28 23,2!', glass, {lead: 4.5, tone: -0.1})
    .lines(
      spaced(4, 11).map(x => `${x},-4 ${x * 1.15},-58`),
      3,
      shade(glass, 1),
    );
  pen.glass('-29,-72! 0,-78 34,-66! 32,-55! 0,-65 -29,-60!', glass, {lead: 3.5, tone: 0.8});
}

export function littleFrock(pen, {glass = 'rose', trim = 'white'}) {
  pen.glass(scallop(taper('-92,104 0,120 92,104', 16), 10), trim, FINE);
  for (const flip of [false, true])
    pen.at(0, 0, {flip}).glass('40,-106! 78,-94 98,-56! 66,-38! 42,-60!', glass, BRIGHT);
  pen
    .glass(symmetric('0,-24 44,-24! 78,36 100,98! 0,112'), glass, paned(...bothSides(['16,-30 36,120'])))
    .dots([...along('-56,34 0,42 56,34', 28), ...along('-76,78 0,88 76,78', 30)], 5, shade(trim));
  pen
    .glass(symmetric('0,-94 22,-112! 48,-104! 44,-24! 0,-24'), glass, BRIGHT)
    .dots(points('0,-68 0,-48'), 5, shade(trim));
  for (const flip of [false, true]) pen.at(0, 0, {flip}).glass('0,-94! 22,-114! 38,-100 22,-78', trim, FINE);
  pen.glass(rod('-44,-22 44,-22', 16), trim, FINE);
}

/** A cloak slit up the middle, hanging from the fist at its far corner. */
export function halvedCloak(pen, {glass = 'ruby', trim = 'gold'}) {
  const outline =
    '14,-22! -70,-6 -170,-44! -190,100 -196,270! -150,286 -104,280! -80,70! -44,284! 20,286 76,256! 48,110';
  pen.glass(
    outline,
    glass,
    paned('-146,-50 -152,120 -150,300', '4,-24 -14,130 -6,300', '8,-24 24,130 38,300', '10,-16 -80,40 -176,-10'),
  );
  pen.glass(within(rod('-210,256 -130,274 0,278 90,240', 26), outline), trim, FINE);
}

function royalCloth(pen, outline, {glass, trim, hem, folds, flowers}) {
  const cloth = pen.glass(outline, glass, {cuts: folds, tone: 0.6, vary: 0.4});
  points(flowers).forEach(([x, y]) => cloth.wash(star(x, y, 17, 6, 4), shade(trim, 0.4)));
  pen.glass(within(rod(hem, 48), outline), trim, FINE);
}

function looseThreads(pen, edge, glass) {
  const threads = along(edge, 36).map(
    ([x, y], i) => `${x - 6},${y - 6} ${x + 10},${y + 10} ${x + 14},${y + 22 + (i % 2) * 12}`,
  );
  pen.glass(rods(threads, 6), glass, {lead: 2, tone: 1});
}

/** Held out by a hand at 300,130 from the wearer's neck. Threads hang where its corner was cut off. */
export function cornerlessCloak(pen, {glass = 'wine', trim = 'gold'}) {
  const cut = '388,590! 326,640 276,730 210,810!';
  looseThreads(pen, cut, glass);
  royalCloth(pen, `60,40! 130,60! 300,120! 350,320 ${cut} 60,810!`, {
    glass,
    trim,
    hem: '300,120 350,320 388,590 410,800! 210,810 60,810',
    folds: ['280,100 276,380 250,790', '240,90 180,400 130,820'],
    flowers: '312,470 304,350 304,580 222,440 210,570 196,700 230,320',
  });
}

/** The piece cut from `cornerlessCloak`, hanging from one end of its cut edge. */
export function cutCloakCorner(pen, {glass = 'wine', trim = 'gold'}) {
  const hem = '224,64 170,130 120,214 46,280! 30,190 -4,100 -8,-10';
  looseThreads(pen.at(0, 0, {turn: -110}), '-17,58 -85,118 -137,189', glass);
  royalCloth(pen, `${hem.replace(' ', '! ')}! 60,-4 140,40`, {
    glass,
    trim,
    hem,
    folds: ['10,-20 66,130 56,280'],
    flowers: '88,70 140,92 98,156',
  });
  const tassel = pen.at(46, 284);
  tassel.glass('-8,0! 8,0! 24,64! 0,70 -24,64!', trim, paned('-3,-6 -8,76', '3,-6 8,76'));
  tassel.glass(oval(0, 0, 14), 'blue', FINE);
}

/** A patched cloak in mid-air, with its collar at the origin. */
export function flungCloak(pen, {glass = 'orange', patches = ['teal', 'cream', 'wine']}) {
  eachSide(pen, side => side.glass('50,0! 110,0 170,-24! 186,44! 130,72 70,84!', glass, {lead: 6, tone: -0.3}));
  pen.glass('-34,-8! 0,8 34,-8! 74,4! 84,110 136,216! 84,240 30,226 -30,246 -104,228! -76,120 -74,4!', glass, {
    cuts: ['-46,-10 -46,120 -66,250', '46,-10 54,120 90,250'],
    tone: 0.3,
    vary: 0.4,
  });
  pen.glass('-30,-6! 0,8 30,-6! 8,70 30,226! -14,242! -8,70', 'brown', {lead: 5, tone: -0.4});
  points('-52,176 58,120 130,30').forEach(([x, y], i) =>
    pen
      .at(x, y, {turn: i * 18 - 30})
      .glass(box(-19, -17, 38, 34), patches[i], FINE)
      .lines(spokes(0, 0, 11, 26, 8), 2.6, LEAD),
  );
}

/** Lies flat about the origin. */
export function strewnCloak(pen, {glass = 'ruby', trim = 'gold'}) {
  pen
    .glass(
      '-130,-40! -50,-46 40,-34 140,-42! 152,0 180,36! 80,46 -30,34 -170,44! -144,4',
      glass,
      paned('-156,-8 -40,-18 60,-4 160,-14', '-170,22 -30,8 70,22 176,12'),
    )
    .lines(
      ['-108,-46 -122,0 -142,48', '-88,-48 -100,0 -118,48', '118,-46 130,0 154,46', '98,-46 108,0 130,48'],
      11,
      shade(trim, 0.4),
      1,
    );
}

/** A fleece wrapped round a forearm, lying along the x axis with the wrist to the right. */
export function goatskinWrap(pen, {glass = 'silver'}) {
  const curls = [-20, 0, 20].flatMap(y =>
    spaced(y ? 4 : 5, 30).map(x => `${x - 9},${y - 4} ${x},${y + 6} ${x + 9},${y - 4}`),
  );
  pen
    .glass(scallop('-68,0 -52,-28 10,-27 58,-20 68,0 58,20 10,27 -52,28', 12), glass, {lead: 4.5, tone: 0.5})
    .lines(curls, 3.5);
}
