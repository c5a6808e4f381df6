// Boats that barely float, with the origin at the middle of the keel.
import {rod} from '../../../engine/cut.js';
import {LEAD} from '../../../engine/palette.js';
import {box, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';

const PLANKS = ['-330,-160 0,-92 330,-160', '-330,-104 0,-46 330,-104', '-40,-140 -40,-92', '30,-92 30,-46'];

function nailedPatch(pen, glass) {
  pen
    .glass(box(-50, -17, 100, 34), glass, FINE)
    .dots(points('-38,-7 -38,7 38,-7 38,7'), 3.4)
    .lines(['-24,-3 22,-5', '-16,7 26,5'], 2);
}

export function leakyBoat(pen, {glass = 'brown', patches = 'tan'}) {
  pen
    .glass(symmetric('0,-136 180,-152 316,-210! 270,-76 170,-8 0,0'), glass, paned(...PLANKS))
    .wash(points('112,-92 136,-100 144,-120 160,-104 186,-112 176,-90 192,-74 164,-74 148,-58 138,-78'), LEAD)
    .lines(['112,-92 92,-80! 70,-86', '186,-112 208,-112! 226,-134'], 5, LEAD);
  pen.glass(rod('-316,-210 -180,-152 0,-136 180,-152 316,-210', 20), patches, BRIGHT);
  nailedPatch(pen.at(-180, -96, {turn: 36}), patches);
  nailedPatch(pen.at(-180, -96, {turn: -28}), patches);
  nailedPatch(pen.at(-20, -80, {turn: -8}), 'steel');
  ['150,-90! 196,-92 236,-52 244,-4! 216,-4! 200,-56', '148,-88! 184,-62 200,-4! 170,-4! 166,-50'].forEach(spurt =>
    pen.glass(spurt, 'sky', {lead: 4, tone: 0.9}),
  );
}
