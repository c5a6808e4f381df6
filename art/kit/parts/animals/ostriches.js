// The ostrich, tall enough to look a person in the eye.
import {join, rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal, taper} from '../../../engine/shapes.js';
import {ringedEyes} from '../../shared/creatures.js';
import {BRIGHT, FINE, paned} from '../../shared/ornaments.js';

export function curiousOstrich(pen, {glass = 'black', plumes = 'white'}) {
  for (const x of [-26, 30]) {
    const shank = taper(`${x},-220 ${x - 14},-120! ${x},-12`, 34, 14);
    pen.glass(join(shank, oval(x - 14, -120, 17), rod(`${x},-9 ${x + 36},-8`, 17)), 'rose', {lead: 5, tone: 0.9});
  }
  for (const feather of [
    '-70,-280 -112,-316 -112,-374',
    '-70,-270 -124,-290 -150,-336',
    '-70,-260 -120,-256 -158,-282',
  ])
    pen.glass(petal(feather, 42), plumes, FINE).lines([feather], 2.5, shade('steel', -0.5));
  pen.glass(scallop(oval(0, -262, 88, 62), 17), glass, paned('20,-350 44,-260 24,-170', '-110,-240 -40,-212 40,-226'));
  for (const y of [-228, -252, -278]) pen.glass(petal(`26,-278 -24,${y - 4} -84,${y}`, 34), plumes, FINE);
  pen.glass('74,-552! 116,-544 136,-528! 114,-514 74,-510!', 'orange', BRIGHT).features(['88,-528 130,-528'], 3);
  const head = pen.glass(join(taper('58,-310 64,-380 44,-460 48,-530', 46, 32), oval(54, -540, 44, 38)), 'rose', {
    lead: 5.5,
    tone: 1,
  });
  ringedEyes(head, [[60, -546]], 10)
    .features(['50,-560 42,-570', '60,-562 58,-574', '69,-560 74,-570'], 3)
    .lines(['40,-470 44,-454', '52,-428 56,-412', '62,-388 64,-372'], 3, shade('rose', -1));
  pen.glass(scallop(oval(58, -322, 26, 8), 12), plumes, FINE);
}
