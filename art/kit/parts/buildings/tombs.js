// Rock tombs and their stones.
import {grow} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, spokes} from '../../../engine/shapes.js';
import {BRIGHT, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {archway} from '../../shared/scenery.js';

const CRACKS = [
  '-380,-170 -250,-210 -100,-150',
  '-250,-210 -230,-350 -300,-450',
  '-230,-350 -110,-400 -120,-540',
  '-110,-400 0,-330 110,-420 90,-540',
  '110,-420 240,-340 330,-400',
  '240,-340 220,-190 380,-140',
  '220,-190 100,-170',
  '-250,-210 -220,10',
  '220,-190 250,10',
];

/** The doorway shows the bare ledge, with the linen left lying on it. */
export function emptiedTomb(pen, {glass = 'tan', inside = 'night'}) {
  const doorway = archway(0, 0, 220, 350);
  pen.glass('-370,0! -350,-260 -270,-420 -120,-500 60,-510 250,-440 346,-270 370,0!', glass, {
    cuts: CRACKS.map(points),
  });
  pen.glass(archway(0, 0, 272, 378), glass, {cuts: spokes(0, -200, 0, 300, 14, 0.5), tone: 0.7, vary: 0.3});
  pen.glass(doorway, inside, {cuts: spokes(0, -110, 0, 300, 16, 0.5), vary: 0.5});
  pen.glass(box(-110, -100, 220, 100), 'grey', paned('-120,-74 120,-74', '50,-74 50,10'));
  pen.glass('-100,-100! -84,-128 -40,-126 0,-136 36,-116 38,-70 28,-26! -8,-40 -48,-22! -58,-76', 'white', {
    ...paned('-56,-136 -34,-90 -26,-20', '-14,-140 6,-96 4,-24'),
    lead: 4.5,
    tone: 0.7,
  });
  pen.glass(slab(50, -130, 52, 30, 12), 'white', BRIGHT).lines(['54,-115 76,-113 94,-117'], 4, shade('grey', -1));
}

/** Stands on the origin, 280 across. */
export function rolledStone(pen, {glass = 'grey'}) {
  const face = oval(0, -140, 134, 140);
  pen.at(22, 0).glass(face, glass, {tone: -0.8});
  pen
    .glass(face, glass, {tone: 0.4})
    .wash(grow(face, -24), shade(glass, 0.9), 0.6)
    .lines(
      ['-110,-190 -74,-170! -66,-136', '50,-30 60,-70! 100,-86', '60,-210 84,-180! 78,-150', '-70,-50 -40,-64'],
      4.5,
    );
}

export function rockTomb(pen, {glass = 'tan', stone = 'grey', open = true, inside = 'light'}) {
  pen.glass(points('-236,0 -222,-140 -176,-186 -150,-262 -40,-304 60,-276 140,-282 206,-190 244,0'), glass, {
    cuts: [
      '-226,-140 -160,-100 -174,4',
      '-180,-188 -90,-222 -40,-308',
      '-90,-222 40,-216 62,-280',
      '40,-216 130,-170 210,-192',
      '130,-170 150,4',
      '-160,-100 -90,-222',
    ].map(points),
  });
  pen.glass(archway(-30, 0, 162, 192), 'chestnut', {lead: 5});
  pen.glass(archway(-30, 0, 130, 176), open ? inside : 'black', {
    cuts: spokes(-30, 0, 0, 200, 16),
    tone: 0.4,
    vary: 0.4,
  });
  const seal = pen.at(open ? 136 : -30, -94);
  seal
    .glass(oval(0, 0, 96), stone, {cuts: [oval(0, 0, 72)], tone: 0.4, vary: 0.2})
    .lines(['-40,-30 -16,-20! -8,6', '20,40 34,18! 52,14'], 3, undefined, 0.5);
}

export function tombDoorstone(pen, {glass = 'grey'}) {
  pen.glass(oval(0, -130, 130), glass, {cuts: spokes(0, -130, 0, 140, 7), tone: -0.2, vary: 0.4});
  pen
    .glass(oval(0, -130, 94), glass, {lead: 5, tone: 0.5})
    .lines(['-50,-180 -24,-156! -34,-126', '20,-80 40,-110! 66,-114'], 4, undefined, 0.5);
}
