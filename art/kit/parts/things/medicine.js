// Bandages, remedies and a doctor's things.
import {join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {bothSides, box, oval, range, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, crosslet, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {spaced, twinCorners, uprights} from '../../shared/scenery.js';

/** Wound round a limb that lies along the x axis. */
export function limbBandage(pen, {glass = 'white'}) {
  pen.glass(slab(-50, -38, 100, 76, 12), glass, {
    ...FINE,
    cuts: ['-34,-44 -18,0 -20,44', '-6,-44 8,0 4,44', '22,-44 32,0 26,44'],
    vary: 0.4,
  });
}

/** The origin is the middle of the forehead. */
export function browBandage(pen, {glass = 'white'}) {
  pen.glass('-84,-2! 0,-28 80,-22! 84,16! 0,12 -86,38!', glass, FINE);
  pen.glass('-78,-30! 0,-30 84,0! 84,26! 0,0 -84,2!', glass, {lead: 4, tone: 1});
}

/** A roll at the origin, paying out as far as `to`. */
export function bandageRoll(pen, {glass = 'white', to: [x, y] = [40, 150]}) {
  pen.glass(taper(`0,0 ${x / 3 + 22},${y / 3} ${x * 0.7 - 12},${y * 0.7} ${x},${y}`, 30), glass, FINE);
  pen.glass(oval(0, 0, 32), glass, FINE).lines(['0,0 8,4 0,13 -13,0 0,-20 21,-4 12,21'], 4.5, shade('grey', -1));
}

export function remedyBox(pen, {glass = 'gold', lining = 'night'}) {
  pen.glass(twinCorners('112,-104 100,-4'), glass, BRIGHT);
  pen.glass(twinCorners('96,-90 86,-4'), lining, DEEP);
  ['lime', 'white', 'rose'].forEach((remedy, i) => {
    const phial = pen.at((i - 1) * 58, -16);
    phial.glass(slab(-10, -62, 20, 22, 4), 'tan', FINE);
    phial
      .glass(join(oval(0, 0, 26, 30), box(-11, -46, 22, 30)), remedy, FINE)
      .lines(['-10,-18 -16,-2'], 5, shade('white', 1));
  });
  pen.glass(slab(-106, -4, 212, 88), glass, paned(...uprights([-44, 44])));
  crosslet(pen, 0, 40, 0.7, 'ruby');
  beads(pen, points('-74,40 74,40'), 13, 'teal');
}

export function remedySpoon(pen, {glass = 'silver'}) {
  pen
    .glass(join(rod('0,70 0,-170', 14), oval(0, -196, 26, 38)), glass, BRIGHT)
    .wash(oval(2, -194, 15, 26), shade(glass, -1));
  crosslet(pen, 0, 88, 0.6, glass);
}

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

/** A cloth tied over blind eyes, centred between them. */
export function eyeCloth(pen, {glass = 'cream'}) {
  ['-84,0 -130,-20 -176,-8', '-84,0 -124,22 -160,56'].forEach(end => pen.glass(taper(end, 14, 32), glass, FINE));
  pen
    .glass('-88,-22! 0,-26 72,-24! 72,18! 0,18 -86,20!', glass, BRIGHT)
    .lines(['-76,-6 -10,-12 60,-8', '-60,8 0,4 56,6'], 3, undefined, 0.4);
}

/** The origin is the hand grip. */
export function woodenCrutch(pen, {glass = 'brown', pad = 'cream'}) {
  pen.glass(rods([...bothSides(['36,-140 34,0 18,110 0,170']), '0,170 0,440', '-34,0 34,0'], 18), glass, BRIGHT);
  pen
    .glass(rod('-52,-156 0,-144 52,-156', 34), pad, BRIGHT)
    .lines(spaced(4, 24).map(x => `${x - 5},-168 ${x + 5},-128`));
}

export function medicineBottle(pen, {glass = 'teal'}) {
  pen.glass(slab(-18, -108, 36, 36), 'tan', FINE);
  pen.glass(symmetric('0,-82 26,-82! 22,-54! 50,-34 56,0! 56,88! 0,88'), glass, paned('-60,-22 60,-22'));
  pen.glass(slab(-38, -6, 76, 74), 'cream', FINE).wash(rods(['-20,31 20,31', '0,11 0,51'], 14), shade('green'));
}

export function doctorsBag(pen, {glass = 'brown'}) {
  pen.glass(rod('-38,-50 -28,-88 28,-88 38,-50', 15), glass, DEEP);
  pen.glass(symmetric('0,-56 84,-56! 106,10 102,74! 0,74'), glass, paned('-110,-28 110,-28'));
  pen.glass(oval(0, 22, 36), 'white', FINE).wash(rods(['-18,22 18,22', '0,4 0,40'], 14), shade('green'));
  beads(pen, [[0, -36]], 10, 'gold');
}
