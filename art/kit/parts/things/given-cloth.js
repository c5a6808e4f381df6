// Cloth that saints took off or took down, and put to a new use.
import {rod, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, range, star} from '../../../engine/shapes.js';
import {BRIGHT, FINE, hoop, paned, points} from '../../shared/ornaments.js';

function stoleBand(pen, line, glass, trim) {
  const band = pen.glass(rod(line, 34), glass, BRIGHT);
  along(line, 38).forEach(([x, y]) => band.wash(star(x, y, 12, 5, 4), shade(trim, 0.6)));
}

/** The origin is the loop round the neck; `to` is the hand that leads, from which the fringed end hangs. */
export function stoleLeash(pen, {glass = 'ruby', trim = 'gold', to: [x, y] = [-200, -20]}) {
  stoleBand(pen, `${x},${y} ${x * 0.6},${Math.max(y, 0) + 56} -36,12`, glass, trim);
  stoleBand(pen, '-44,8 0,12 44,-14', glass, trim);
  const end = pen.at(x, y, {turn: 8});
  end.glass(points('-15,0 15,0 30,112 -30,112'), glass, BRIGHT).wash(star(0, 80, 22, 8, 4), shade(trim, 0.6));
  end.glass(points('-30,112 30,112 33,138 -33,138'), trim, FINE).lines(
    range(5).map(i => `${i * 10 - 20},116 ${i * 11 - 22},138`),
    2.5,
  );
}

/** A cloak slit up the middle, hanging from the fist at its far corner. */
export function halvedCloak(pen, {glass = 'ruby', trim = 'gold'}) {
  const outline =
    '14,-22! -70,-6 -170,-44! -190,100 -196,270! -150,286 -104,280! -80,70! -44,284! 20,286 76,256! 48,110';
  pen.glass(
    outline,
    glass,
    paned('-146,-50 -152,120 -150,300', '4,-24 -14,130 -6,300', '8,-24 24,130 38,300', '10,-16 -80,40 -176,-10'),
  );
  pen.glass(within(rod('-210,256 -130,274 0,278 90,240', 26), outline), trim, FINE);
}

/** A curtain with its rings and tassels still on, held by the middle of its top edge. */
export function ringedCurtain(pen, {glass = 'violet', trim = 'gold'}) {
  const hem = '-116,222 -60,238 0,226 60,240 116,222';
  for (const [x, y] of points('-72,4 -26,-14 26,-14 72,4'))
    pen.glass(hoop(x, y - 10, 21, 11), trim, {lead: 3, tone: 0.5});
  for (const [x, y] of points('-106,226 -54,238 0,228 54,240 106,226'))
    pen.at(x, y).glass('0,0! 12,20 16,48! -16,48! -12,20', trim, FINE).lines(['-5,26 -6,46', '5,26 6,46'], 2.5);
  const cloth = pen.glass(
    '0,-10 88,12! 102,120 120,222! 60,240 0,226 -60,238 -120,222! -102,120 -88,12!',
    glass,
    paned('-42,-20 -50,120 -62,250', '0,-20 0,250', '42,-20 50,120 62,250'),
  );
  for (const [x, y] of points('-72,80 -24,120 24,80 76,120 -82,170 28,170'))
    cloth.wash(star(x, y, 17, 7, 4), shade(trim));
  pen.glass(rod(hem, 20), trim, FINE);
}
