// Standards carried at the head of a march. Their origin is the grip.
import {grow, rod} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, beads, paned} from '../../shared/ornaments.js';

const CAPITALS = {
  A: ['-11,16 0,-16', '0,-16 11,16', '-7,6 7,6'],
  E: ['-8,-16 -8,16', '-8,-16 9,-16', '-8,0 6,0', '-8,16 9,16'],
  I: ['0,-16 0,16', '-6,-16 6,-16', '-6,16 6,16'],
  J: ['6,-16 6,6 0,16 -9,10'],
  M: ['-13,16 -12,-16', '-12,-16 0,6', '0,6 12,-16', '12,-16 13,16'],
  R: ['-8,-16 -8,16', '-8,-16 6,-14 7,-3 -8,1', '-1,1 10,16'],
  S: ['8,-13 -2,-16 -8,-8 0,0 8,8 2,16 -9,13'],
  U: ['-9,-16 -9,6 0,16 9,6 9,-16'],
};

function embroider(pen, word, glass) {
  [...word].forEach((capital, i) => {
    const place = pen.at((i - (word.length - 1) / 2) * 31, 0);
    CAPITALS[capital].forEach(stroke => place.glass(rod(stroke, 6.5), glass, {lead: 0, tone: -0.3}));
  });
}

/** Joan of Arc's banner. It is lettered, so never flip it. */
export function jesusMariaStandard(pen, {glass = 'white', letters = 'ruby'}, drawPart) {
  const flag = '-104,-340! 104,-340! 110,-240 100,-150 106,-56! 0,-92! -102,-56! -108,-150 -98,-240';
  pen.glass(rod('0,-360 0,640', 17), 'tan', FINE);
  pen.glass(symmetric('0,-408 15,-370 0,-346'), 'steel', BRIGHT);
  pen.glass(flag, 'gold');
  pen.glass(grow(flag, -12), glass, FINE);
  pen.glass(rod('-110,-340 110,-340', 14), 'brown', FINE);
  embroider(pen.at(2, -294), 'JESUS', letters);
  embroider(pen.at(6, -242), 'MARIA', letters);
  drawPart(pen, {part: 'fleur', at: [0, -154], scale: 0.86});
}

export function silverMissionCross(pen, {glass = 'silver', jewel = 'ruby'}) {
  const head = pen.at(0, -268);
  pen.glass(rod('0,-180 0,640', 18), 'brown', FINE);
  head
    .glass(
      symmetric('0,-104 36,-104! 17,-17! 92,-36! 92,36! 17,17! 34,124! 0,124'),
      glass,
      paned(...spokes(0, 0, 0, 60, 4, 0.5)),
    )
    .dots([...along('0,-92 0,116', 16), ...along('-80,0 80,0', 16)], 4, shade('steel', -1));
  beads(head, [[0, 0]], 23, jewel);
  beads(head, [[0, 138]], 20, glass);
}
