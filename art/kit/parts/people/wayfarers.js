// The nine healed men who went on their way.
import {figure} from '../../people/figure.js';

const MEN = [
  {outfit: 'tunic violet cream', hair: 'short raven', beard: 'short', arms: ['high', 'high']},
  {outfit: 'tunic white brown', hair: 'curly umber'},
  {outfit: 'tunic ruby tan', hair: 'bald grey', beard: 'long', arms: ['swing', 'wave']},
  {outfit: 'tunic teal cream', hair: 'tousled raven', beard: 'trimmed'},
  {outfit: 'tunic blue tan', hair: 'curly raven', beard: 'short'},
  {outfit: 'tunic orange brown', hair: 'short umber', beard: 'pointed'},
  {outfit: 'tunic wine cream', hair: 'receding silver', beard: 'bushy'},
  {outfit: 'tunic sky brown', hair: 'cropped raven'},
  {outfit: 'tunic rose cream', hair: 'tousled chestnut', beard: 'short', arms: ['swing', 'wave']},
];
const WALKING = {
  origin: 'middleEastern',
  halo: false,
  anchor: 'ground',
  stance: 'walk',
  facing: 1,
  mood: 'joy',
  feet: 'bare',
  arms: ['swing', 'swing'],
};

/** Four behind and five in front, walking up a road to the right. The origin is under the middle of the front row. */
export function departingNine(pen, {glass = 'tan'}, drawPart) {
  pen.glass('-520,440! -330,40 -170,-190 40,-236 260,-240! 260,20! 130,70 120,220 220,440!', glass, {
    cuts: [
      '-400,-110 0,-130 300,-110',
      '-500,70 -100,40 300,70',
      '-500,220 -100,190 300,220',
      '-600,350 -100,320 300,350',
    ],
    tone: -0.2,
    vary: 0.4,
  });
  MEN.forEach((man, i) => {
    const [x, y, scale] = i < 4 ? [(i - 2) * 66, -166, 0.14] : [(i - 6) * 68, 0, 0.155];
    figure(pen.named(`man${i + 1}`).at(x, y, {scale}), {...WALKING, ...man}, drawPart);
  });
}
