// The banner of the dukes of Bohemia.
import {grow, join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {oval, petal, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, points} from '../../shared/ornaments.js';
import {eachSide} from '../../shared/scenery.js';

const PLUMAGE = {lead: 3, tone: -0.2};

function heraldicEagle(pen) {
  eachSide(pen, side => {
    side.glass(rods(['10,26 34,52 48,52', '34,52 36,66'], 8), 'gold', {lead: 2.5});
    points('40,34 60,18 70,-6 70,-34 58,-62').forEach(tip => side.glass(petal(`10,-12 ${tip}`, 20), 'black', PLUMAGE));
    side.glass(petal('0,26 20,78', 16), 'black', PLUMAGE);
  });
  pen.glass(points('-10,-62 -32,-54 -30,-42 -10,-46'), 'gold', {lead: 2.5});
  pen
    .glass(
      join(oval(0, 0, 19, 38), rod('0,-20 0,-50', 20), oval(-2, -54, 15), petal('0,20 0,88', 18)),
      'black',
      PLUMAGE,
    )
    .dots([[-5, -56]], 3.5, shade('white', 1));
}

/** The origin is the grip on the pole. */
export function eagleBanner(pen, {glass = 'white', border = 'ruby'}) {
  const cloth = symmetric('0,-330 94,-330! 94,-130! 0,-76!');
  pen.glass(rod('0,-350 0,640', 16), 'tan', {lead: 5});
  pen.glass(symmetric('0,-398 15,-360 0,-336'), 'steel', BRIGHT);
  pen.glass(cloth, border, BRIGHT);
  pen.glass(grow(cloth, -14), glass, FINE);
  pen.glass(rod('-98,-330 98,-330', 14), 'gold', FINE);
  heraldicEagle(pen.at(0, -220, {scale: 1.08}));
}
