// Sacred vessels and the things of the altar.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, polar, range, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, FLARED_CROSS, beads, crosslet, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {glory} from './emblems.js';

export function host(pen) {
  pen
    .glass(oval(0, 0, 72), 'cream', {tone: 1})
    .wash(FLARED_CROSS, shade('gold', -0.3))
    .dots(
      range(24).map(i => polar(0, 0, 59, i * 15)),
      2.4,
      shade('gold', -0.3),
    );
}

export function monstrance(pen) {
  pen.glass(symmetric('0,60 11,60! 10,130 20,146 10,162 14,214 58,250! 58,262! 0,262'), 'gold', {lead: 5});
  glory(pen.at(0, 0, {scale: 0.66}));
  pen.glass(oval(0, 0, 54), 'ruby', {lead: 4}).dots(
    range(16).map(i => polar(0, 0, 47, i * 22.5)),
    3,
    shade('light'),
  );
  host(pen.at(0, 0, {scale: 0.55}));
}

export function chalice(pen, {glass = 'gold'}) {
  const tone = x => 0.5 - Math.abs(x + 30) / 90;
  pen.glass(symmetric('0,120 24,120! 16,190 30,250 104,296! 110,318! 0,326'), glass, {
    cuts: bothSides(['4,190 16,270 44,330']),
    tone,
    vary: 0.1,
  });
  pen
    .glass(symmetric('0,0 126,0! 112,70 70,124 0,146'), glass, {
      cuts: bothSides(['30,-4 26,80 6,150', '84,-4 70,80 20,150']),
      tone,
      vary: 0.1,
    })
    .lines(['-62,62 -52,92 -34,116'], 10, shade('white', 1));
  pen.glass(symmetric('0,20 124,16! 117,54! 0,60'), 'ruby', {lead: 5});
  [-88, -44, 0, 44, 88].forEach((x, i) =>
    pen.glass(oval(x, 39 - Math.abs(x) / 30, 12), i % 2 ? 'white' : 'teal', {lead: 4, tone: 0.8}),
  );
  pen.glass(oval(0, 186, 38, 23), glass, {lead: 6, tone: 0.5});
  pen.glass(oval(0, 186, 12), 'ruby', {lead: 4, tone: 0.6});
}

export function ciborium(pen, {glass = 'gold'}) {
  crosslet(pen, 0, -176, 0.65, glass);
  pen.glass('-70,-102! -46,-138 0,-152 46,-138 70,-102!', glass, paned(...bothSides(['6,-156 24,-130 28,-98'])));
  chalice(pen.at(0, -102, {scale: 0.55}), {glass});
}

export function pyx(pen, {glass = 'gold'}) {
  pen.glass(oval(0, 20, 78, 62), glass, DEEP);
  pen.glass(oval(0, 0, 78, 62), glass, BRIGHT).dots(along(oval(0, 0, 67, 52), 17), 3.5, shade('brown'));
  pen.glass(oval(0, 0, 55, 42), 'ruby', FINE);
  crosslet(pen, 0, 0, 0.75, 'light');
}

export function censer(pen, {glass = 'gold'}) {
  points('70,100 88,58 104,2').forEach(([x, y], i) =>
    pen.glass(scallop(oval(x, y, 8 + i * 8, 5 + i * 5), 7 + i * 3), 'white', FINE),
  );
  [-52, 0, 52].forEach(x => beads(pen, along(`0,10 ${x},146`, 13), 6, glass));
  pen.glass(hoop(0, 0, 20, 10), glass, FINE);
  pen
    .glass(symmetric('0,76 16,92! 44,112 56,150! 0,150'), glass, BRIGHT)
    .dots(points('-28,130 0,130 28,130 -13,110 13,110'), 6);
  pen.glass(symmetric('0,150 60,150! 46,188 14,204! 36,226! 0,226'), glass, paned(...bothSides(['22,146 6,206'])));
  pen.glass(rod('-58,152 58,152', 14), 'ruby', FINE);
}

export function arkOfCovenant(pen) {
  for (const flip of [false, true]) {
    const side = pen.at(0, 0, {flip});
    side.glass('62,-130! 70,-176 92,-178 112,-130!', 'gold', BRIGHT);
    side.glass(oval(74, -190, 17), 'gold', FINE);
    side.glass('104,-156! 108,-212 68,-242 4,-236! 28,-222! 44,-224! 56,-212! 84,-210 92,-186', 'light', FINE);
    side.glass(slab(80, -20, 30, 20), 'gold', DEEP);
  }
  pen.glass(box(-116, -120, 232, 104), 'gold', paned('-40,-130 -40,0', '40,-130 40,0'));
  pen.glass(slab(-128, -136, 256, 22), 'gold', BRIGHT).dots(along('-120,-125 120,-125', 16), 3.5, shade('brown'));
  beads(pen, points('-78,-84 0,-84 78,-84'), 15, 'ruby', 'blue');
  pen.glass(rod('-220,-42 220,-42', 16), 'tan', BRIGHT);
}
