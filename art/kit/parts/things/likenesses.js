// Pictures of Jesus that saints carry, with the origin at the centre.
import {minus} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, spokes} from '../../../engine/shapes.js';
import {PEOPLE} from '../../people/cast.js';
import {face} from '../../people/face.js';
import {figure} from '../../people/figure.js';
import {HAIR, beard} from '../../people/hair.js';
import {halo} from '../../people/headwear.js';
import {BRIGHT, hoop, points, slab} from '../../shared/ornaments.js';

export function mercyPainting(pen, {glass = 'gold'}, drawPart) {
  const canvas = box(-104, -186, 208, 372);
  pen.glass(canvas, 'night', {lead: 3, cuts: spokes(0, -120, 0, 400, 12), vary: 0.5});
  figure(
    pen.at(0, -90, {scale: 0.3}),
    {who: 'jesus', outfit: 'robe white white', feet: 'bare', arms: ['bless', 'heart'], facing: 0, tilt: 0},
    drawPart,
  );
  ['ruby', 'sky'].forEach((ray, side) =>
    pen
      .at(0, -38, {flip: side === 0})
      .glass(points('2,0 104,128 104,224 28,224'), ray, {lead: 2.5, tone: 0.5 + side / 2})
      .lines(['6,8 100,150', '5,10 92,214', '4,12 52,218'], 7, shade('white', 1), 0.45 + side / 2),
  );
  pen
    .glass(minus(slab(-122, -204, 244, 408), canvas), glass, BRIGHT)
    .dots(along('-113,-195 113,-195! 113,195! -113,195! -113,-195', 22), 3.5, shade('brown'));
}

export function jesusMedallion(pen, {glass = 'gold'}) {
  const look = {...PEOPLE.jesus, facing: 0};
  const head = pen.at(0, 0, {scale: 0.56});
  halo(head.at(0, 12), 'cross');
  const hair = head.bent(([x, y]) => [x, y > 60 ? 60 + (y - 60) * 0.5 : y]);
  HAIR.long.back(hair, 'chestnut', look);
  head.glass('-36,80! 36,80! 96,132! 0,164 -96,132!', 'cream');
  face(head, look);
  beard(head, look.beard, 'chestnut', look);
  HAIR.long.front(hair, 'chestnut', look);
  pen.glass(hoop(0, 0, 106, 17), glass, BRIGHT).dots(along(oval(0, 0, 97), 20), 3.4, shade('brown'));
}
