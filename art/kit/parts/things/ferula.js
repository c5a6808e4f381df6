// The pope's staff, with the origin at the grip.
import {join, rod, soften} from '../../../engine/cut.js';
import {bothSides, oval, symmetric, taper} from '../../../engine/shapes.js';
import {FINE, paned} from '../../shared/ornaments.js';

export function silverFerula(pen, {glass = 'steel', corpus = 'white'}) {
  const cast = {lead: 3};
  pen.glass(
    join(rod('0,-400 0,420', 20), rod('-78,-330 0,-350 78,-330', 20)),
    glass,
    paned('-20,-70 20,-70', '-20,120 20,120'),
  );
  pen.glass(oval(0, -136, 19, 13), glass, FINE);
  ['-6,-244 -16,-214 -3,-184 -5,-168', '6,-244 -1,-214 5,-184 5,-168'].forEach(leg =>
    pen.glass(taper(leg, 17, 8), corpus, cast),
  );
  const arms = bothSides(['10,-290 40,-308 68,-332']).map(arm => taper(arm, 14, 9));
  pen.glass(soften(join(...arms, symmetric('0,-300 17,-290 12,-264 14,-246! 0,-246')), 3), corpus, cast);
  pen.glass('-16,-254! 16,-256! 20,-228! -17,-230!', 'silver', cast).lines(['-14,-238 2,-242 14,-251'], 2);
  pen
    .at(-5, -309, {turn: -20})
    .glass(oval(0, 0, 13, 16), corpus, cast)
    .lines([...bothSides(['2,0 5,2 9,0']), '-12,-7 0,-10 12,-7', '-7,9 0,13 7,9'], 2.2);
}
