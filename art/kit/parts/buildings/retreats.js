// Humble places to sleep, pray and teach in, standing on the origin.
import {rod, rods, within} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {box, oval, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, FINE, paned, points} from '../../shared/ornaments.js';
import {finial, masonry, openings, pitchedRoof, portal, spaced, uprights} from '../../shared/scenery.js';

/** A great cask on its side, with a pillow and blanket in its open end. */
export function barrelBedroom(pen, {glass = 'brown', blanket = 'blue'}) {
  pen.glass(
    '-60,-244! 40,-254 130,-226! 166,-124 130,-22! 40,2 -60,-4!',
    glass,
    paned(
      '-40,-200 60,-212 170,-188',
      '-40,-150 70,-156 180,-146',
      '-40,-98 70,-94 180,-102',
      '-40,-48 60,-38 170,-60',
    ),
  );
  pen.glass(rods(['14,-250 74,-124 14,-2', '88,-240 132,-124 88,-10'], 15), 'steel', FINE);
  pen.glass(oval(-60, -124, 100, 122), 'tan', paned(...spokes(-60, -124, 0, 140, 14)));
  const hollow = oval(-60, -124, 80, 102);
  pen.glass(hollow, 'umber', BRIGHT);
  pen.glass('-112,-136! -60,-142 -8,-136! -12,-112 -6,-86! -114,-86! -108,-112', 'white', FINE);
  pen
    .glass(
      within(hollow, '-150,-92! -60,-104 30,-92! 30,0! -150,0!'),
      blanket,
      paned(...uprights([-88, -32]), '-150,-60 -60,-68 30,-60'),
    )
    .dots(points('-108,-80 -60,-84 -12,-80 -60,-46'), 6, shade('light'));
}

export function roundConvent(pen, {glass = 'cream', roof = 'orange'}) {
  finial(pen, 0, -268);
  pen.glass(symmetric('0,-220 104,-220! 104,-14! 56,-3 0,0'), glass, {
    ...paned('-110,-118 0,-102 110,-118', ...uprights([-84, -30, 30, 84])),
    tone: x => 0.7 - Math.abs(x) / 70,
    vary: 0.15,
  });
  pen.glass(
    symmetric('0,-274! 118,-220! 62,-206 0,-202'),
    roof,
    paned(...spaced(4, 56).map(x => `0,-278 ${x * 1.1},-198`)),
  );
  openings(pen, [-57, 0, 57], -130, 26, 52);
  openings(pen, [-60, 60], -40, 24, 46);
  portal(pen, 0, 0, 44, 76);
}

export function mudBrickHut(pen, {glass = 'ginger', roof = 'tan'}) {
  finial(pen, 0, -196);
  masonry(pen, 0, 0, 150, 140, glass);
  pitchedRoof(pen, 0, -136, 184, 64, roof);
  portal(pen, 0, 0, 52, 96, {glass: 'umber', surround: 'cream'});
}

export function slabStable(pen, {glass = 'tan', roof = 'steel', door = 'ruby'}) {
  finial(pen, 0, -232);
  pen.glass(points('-104,0 -104,-140 0,-226 104,-140 104,0'), glass, paned(...uprights(spaced(7, 27))));
  pen.glass(rod('-118,-130 0,-228! 118,-130', 22), roof, BRIGHT);
  pen.glass(box(-50, -132, 100, 132), 'light', BRIGHT);
  pen.glass(box(-50, -80, 100, 80), door, BRIGHT).wash(rods(['-46,-76 46,-4', '46,-76 -46,-4'], 9), shade('cream'));
  pen.glass(rod('-13,-186 -17,-164 0,-152 17,-164 13,-186', 10), 'steel', {lead: 3});
}
