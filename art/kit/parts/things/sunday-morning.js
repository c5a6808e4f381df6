// Things at home before Mass: the clock, the washbasin, drinks and a biscuit.
import {minus, rod, rods, scallop, within} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {along, box, oval, polar, range, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points, slab} from '../../shared/ornaments.js';

const TUMBLER = symmetric('0,-200 72,-200! 56,-8! 0,0');
const DROP = symmetric('0,-40! 14,-14 25,12 0,36');

function pourTumbler(pen, drink) {
  pen.glass(TUMBLER, 'white', {lead: 6, tone: -0.3});
  pen
    .glass(within(TUMBLER, '-90,-156! 90,-156! 90,-30! 0,-18 -90,-30!'), drink, {lead: 5, tone: 0.1})
    .lines(['-50,-134 -46,-90 -41,-40'], 10, shade('white', 1));
  pen.glass(oval(0, -156, 68, 12), drink, {lead: 4, tone: 0.9});
  pen.glass(oval(0, -200, 72, 13), 'white', {lead: 5, tone: 0.8});
}

export function waterTumbler(pen) {
  pourTumbler(pen, 'sky');
  pen.at(4, -82).glass(DROP, 'blue', FINE).lines(['-8,-4 -14,12 -6,26'], 6, shade('white', 1));
}

export function juiceTumbler(pen, {glass = 'orange'}) {
  pourTumbler(pen, glass);
  const straw = '-14,-158 -32,-252! -72,-268';
  pen.glass(rod(straw, 14), 'white', FINE).dots(along(straw, 26), 8, shade('ruby'));
  pen.glass(oval(66, -196, 46), glass, BRIGHT);
  pen
    .glass(oval(66, -196, 35), 'gold', {lead: 2.5, tone: -0.3})
    .wash(rods(spokes(66, -196, 0, 40, 8), 4), shade('cream', 1));
}

export function bittenBiscuit(pen) {
  const bite = points('50,-82 64,-54 92,-42').map(([x, y]) => oval(x, y, 25));
  const outline = minus(scallop(oval(0, 0, 90), 12), ...bite);
  pen.glass(outline, 'tan', {lead: 6, tone: -0.5}).wash(oval(0, 0, 80), shade('tan', 0.4));
  for (const [x, y] of points('-14,-58 -56,-22 6,-12 54,12 -30,22 16,52 -38,60'))
    pen.at(x, y, {turn: x * y}).glass('-12,-6 2,-12 13,-2 7,11 -9,9', 'chestnut', {lead: 2.5, tone: -0.2});
}

/** Shows `hour` o'clock, about the origin. */
export function roundWallClock(pen, {glass = 'ruby', hour = 9}) {
  pen.glass(oval(0, 0, 110), glass, paned(...spokes(0, 0, 0, 120, 8, 0.5)));
  pen
    .glass(oval(0, 0, 88), 'cream', {lead: 5.5, tone: 0.8})
    .dots(
      range(12).map(i => polar(0, 0, 73, i * 30)),
      4.5,
      shade('blue'),
    )
    .wash(rods(spokes(0, 0, 66, 80, 4), 9), shade(glass))
    .wash(rods(['0,0 0,-58', [[0, 0], polar(0, 0, 40, hour * 30)]], 10), LEAD);
  pen.glass(oval(0, 0, 10), 'gold', FINE);
}

/** A basin on a pedestal, with its tap running. The origin is the middle of the rim. */
export function runningWashbasin(pen, {glass = 'white'}) {
  pen.glass(symmetric('0,60 46,60! 38,160 54,260! 0,260'), glass, {lead: 6, tone: -0.6});
  pen
    .glass(symmetric('0,0 150,0! 120,70 0,104'), glass, {lead: 6})
    .dots(along('-124,42 0,70 124,42', 24), 6, shade('blue'));
  pen.glass(oval(0, 0, 154, 40), glass, BRIGHT);
  pen.glass(oval(0, 2, 128, 26), 'sky', FINE).lines(['-70,4 -40,12 -6,8', '50,12 76,10 98,2'], 5, shade('white', 1));
  pen
    .glass('24,-122! 46,-122! 54,4! 14,4!', 'sky', {lead: 3.5, tone: 0.8})
    .lines(['36,-116 32,-4'], 6, shade('white', 1));
  pen.glass(box(118, -76, 34, 14), 'steel', FINE);
  pen.glass(slab(144, -92, 18, 46), 'blue', FINE);
  pen.glass(rod('118,-18 118,-120 80,-166 40,-146 35,-124', 26), 'steel', BRIGHT);
}

export function soapSuds(pen) {
  for (const [x, y, radius] of points('-30,10,20 2,18,15 -6,-12,23 30,-2,13 22,-52,15 -22,-72,10'))
    pen
      .at(x, y, {scale: radius / 20})
      .glass(oval(0, 0, 20), 'white', {lead: 3.5, tone: 0.8})
      .lines(['14,-4 9,9 -4,14'], 6, shade('sky'));
}
