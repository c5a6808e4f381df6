// Angels' wings: three rows of feathers, hung from a bone and fanned out to a line of tips.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {curve, range, ribbon} from '../../../engine/shapes.js';
import {lookUp} from '../options.js';
import {between} from './limbs.js';

const FEATHERS = 13;
const FOLDED = {bone: '70,110 130,-20 196,-120 256,-110', tips: '130,420 220,640 300,520 350,160'};
const RAISED = {bone: '70,120 170,20 210,-130 270,-260', tips: '150,340 340,220 440,-90 400,-500'};
const SPREAD = {bone: '70,110 160,0 270,-80 380,-100', tips: '130,370 360,310 560,130 690,-150'};
const BOTH_SIDES = [{flip: true}, {flip: false}];

const WINGS = {
  folded: {...FOLDED, places: BOTH_SIDES},
  raised: {...RAISED, places: BOTH_SIDES},
  spread: {...SPREAD, places: BOTH_SIDES},
  swept: {
    ...RAISED,
    places: [
      {flip: true, turn: -16, scale: 0.95},
      {flip: true, turn: 20},
    ],
  },
};

const pointOn = (line, amount) => line[Math.round(amount * (line.length - 1))];
const vane = width => t => width * Math.min(1, 0.55 + t) * Math.sqrt(1 - Math.max(0, (t - 0.62) / 0.38) ** 2 + 1e-9);

function wing(pen, {bone, tips}, glass, trim) {
  const rows = [
    [1, glass, 84],
    [0.66, trim, 72],
    [0.38, glass, 60],
  ];
  for (const [length, colour, width] of rows) {
    for (const i of range(FEATHERS)) {
      const [root, tip] = [bone, tips].map(line => pointOn(curve(line), i / (FEATHERS - 1)));
      const quill = range(25).map(k => between(root, tip, (length * k) / 24));
      pen
        .glass(ribbon(quill, vane(width)), colour, {lead: 5, tone: i % 2 ? 0.5 : 0})
        .lines([quill.slice(8, 22)], 3.5, shade(colour, -1));
    }
  }
  pen.glass(scallop(rod(bone, 40), 17), glass, {lead: 5.5, tone: 0.6});
}

export function wings(pen, {kind, glass = 'white', trim = 'gold'}) {
  const shape = lookUp(WINGS, kind, 'wings');
  shape.places.forEach(place => wing(pen.at(0, 100, place).at(0, -100), shape, glass, trim));
}
