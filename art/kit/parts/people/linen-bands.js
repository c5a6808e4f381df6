// Strips of linen: the wrappings of Lazarus with the stone of his tomb, and a bandage no longer needed.
import {oval, range, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {FINE, slab} from '../../shared/ornaments.js';

/** Two turns at the origin, and a loose end that trails along `line`. */
export function unwoundBandage(pen, {glass = 'white', line = '0,0 40,50 10,120 60,190 120,200', width = 30}) {
  pen.glass(taper(line, width, width * 1.2), glass, {
    cuts: [50, 110, 160].map(y => `-200,${y - 90} 200,${y + 90}`),
    lead: 4.5,
    tone: 0.2,
  });
  [1, 0].forEach(turn =>
    pen
      .at(turn * width * 0.8, turn * 8, {turn: 24 - turn * 14})
      .glass(slab(-width / 2, -24, width, 48, 5), glass, FINE),
  );
}

/** Wraps a standing figure from shoulders to ankles. The origin is the base of the neck. */
export function graveBands(pen, {glass = 'white'}) {
  const turns = range(11).map(i => {
    const slant = i % 2 ? 46 : -46;
    return `-170,${70 + i * 70 - slant} 0,${82 + i * 70} 170,${70 + i * 70 + slant}`;
  });
  pen.glass(symmetric('0,24 52,-8! 122,34 136,160 130,330 140,460 122,660 102,812! 0,824'), glass, {
    cuts: turns,
    tone: 0.2,
    vary: 0.8,
  });
}

export function tombDoorstone(pen, {glass = 'grey'}) {
  pen.glass(oval(0, -130, 130), glass, {cuts: spokes(0, -130, 0, 140, 7), tone: -0.2, vary: 0.4});
  pen
    .glass(oval(0, -130, 94), glass, {lead: 5, tone: 0.5})
    .lines(['-50,-180 -24,-156! -34,-126', '20,-80 40,-110! 66,-114'], 4, undefined, 0.5);
}
