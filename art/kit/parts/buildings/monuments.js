// Great statues on pedestals, with the origin at the middle of the base.
import {oval, polar, symmetric, taper} from '../../../engine/shapes.js';
import {FINE, paned, slab} from '../../shared/ornaments.js';
import {masonry, openings} from '../../shared/scenery.js';

function pedestal(pen, height, glass) {
  masonry(pen, 0, 0, 100, height, glass);
  pen.glass(slab(-64, -height - 8, 128, 22, 4), glass, FINE);
  pen.glass(slab(-80, -28, 160, 28, 4), glass, FINE);
}

/** The statue on the Hill of the Angels. */
export function sacredHeartMonument(pen, {glass = 'steel'}, drawPart) {
  pedestal(pen, 130, glass);
  drawPart(pen, {
    part: 'figure',
    who: 'jesus',
    anchor: 'ground',
    at: [0, -138],
    scale: 0.32,
    outfit: 'robeAndCloak white cream gold',
    feet: 'bare',
    facing: 0,
    tilt: 0,
    arms: ['welcome', 'welcome'],
    holds: [{part: 'flamingHeart', at: [0, 200], scale: 0.95}],
  });
}

export function libertyStatue(pen, {glass = 'teal', stone = 'tan'}, drawPart) {
  const copper = {lead: 4.5, tone: 0.9};
  pedestal(pen, 100, stone);
  openings(pen, [-24, 0, 24], -42, 14, 36);
  drawPart(pen, {part: 'tongueOfFire', at: [-62, -416], scale: 0.4});
  pen.glass(taper('-24,-266 -54,-324 -62,-404', 36, 16), glass, copper);
  pen.glass(slab(-82, -418, 40, 14, 4), glass, copper);
  pen.glass(symmetric('0,-292 38,-276 42,-200 52,-108! 0,-108'), glass, {
    ...paned('36,-280 0,-230 -46,-206', '44,-226 4,-180 -52,-160', '4,-180 0,-100'),
    tone: 0.7,
  });
  [-50, -17, 17, 50, 84].forEach(angle =>
    pen.glass([polar(0, -318, 22, angle - 24), polar(0, -318, 64, angle), polar(0, -318, 22, angle + 24)], glass, {
      ...copper,
      lead: 3,
    }),
  );
  pen
    .glass(oval(0, -310, 25, 29), glass, copper)
    .lines(['-24,-320 0,-328 24,-320', '-15,-311 -5,-311', '5,-311 15,-311', '-8,-297 0,-294 8,-297'], 4);
  pen.at(44, -240, {turn: 14}).glass(slab(-17, -32, 34, 62, 4), glass, copper);
  pen.glass(oval(36, -210, 14, 10), glass, copper);
}
