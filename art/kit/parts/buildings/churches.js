// Churches and their bell towers. `glass` is the wall and `roof` the roof or dome.
import {grow, rod, rods} from '../../../engine/cut.js';
import {LEAD, shade} from '../../../engine/palette.js';
import {bothSides, box, oval, spokes, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {
  archway,
  clockDial,
  cupola,
  eachSide,
  finial,
  gableEnd,
  levels,
  masonry,
  openings,
  pitchedRoof,
  portal,
  shaft,
  spaced,
  spokedDisc,
  uprights,
} from '../../shared/scenery.js';

const ARCH = symmetric('0,-30 14,-23 19,-6! 19,28! 0,28');

export function abbey(pen, {glass = 'tan', roof = 'ruby'}) {
  masonry(pen, 0, -150, 76, 130, glass, -0.1);
  pitchedRoof(pen, 0, -280, 96, 60, roof);
  finial(pen, 0, -338);
  openings(pen, [-16, 16], -228, 19, 38);
  masonry(pen, 0, 0, 210, 90, glass, -0.2);
  pitchedRoof(pen, 0, -90, 230, 44, roof, 120);
  masonry(pen, 0, 0, 112, 164, glass, 0.5);
  gableEnd(pen, 0, -164, 120, 46, glass, roof);
  openings(pen, spaced(3, 30), -108, 18, 40);
  openings(pen, [-80, 80], -30, 20, 42);
  portal(pen, 0, 0, 50, 78, {surround: 'cream'});
}

export function gothicCathedral(pen, {glass = 'cream', roof = 'teal'}) {
  masonry(pen, 0, 0, 100, 206, glass, 0.4);
  gableEnd(pen, 0, -206, 90, 60, glass, roof);
  finial(pen, 0, -270);
  eachSide(pen, side => {
    masonry(side, 72, 0, 56, 270, glass, -0.4);
    pitchedRoof(side, 72, -270, 62, 130, roof);
    [-190, -104, 0].forEach(y => openings(side, [72], y, 24, 64, {pointed: true}));
  });
  spokedDisc(pen, 0, -160, 30, 'blue', 'ruby');
  portal(pen, 0, 0, 50, 98, {pointed: true, glass: 'ruby'});
}

export function baroqueChurch(pen, {glass = 'cream', roof = 'orange'}) {
  pen
    .glass(symmetric('0,-230 54,-230! 68,-176 100,-156 104,-124! 0,-124'), roof, {lead: 5.5, tone: 0.5})
    .lines(bothSides(['62,-170 90,-150 84,-134 72,-142 80,-148']), 4);
  masonry(pen, 0, -124, 104, 112, glass, 0.4);
  cupola(pen, 0, -238, 62, 42, roof);
  finial(pen, 0, -282, 1.2);
  masonry(pen, 0, 0, 204, 120, glass, -0.6);
  [-86, -52, 52, 86].forEach(x => shaft(pen, x, 0, 18, 116, 'white'));
  pen.glass(box(-110, -130, 220, 16), glass, {lead: 5});
  spokedDisc(pen, 0, -192, 22, 'blue', 'gold');
  gableEnd(pen, 0, -118, 90, 30, glass, roof);
  portal(pen, 0, 0, 44, 84);
}

export function stPeters(pen, {glass = 'cream', roof = 'steel'}) {
  masonry(pen, 0, -262, 28, 42, glass);
  pitchedRoof(pen, 0, -304, 40, 22, roof);
  finial(pen, 0, -326);
  cupola(pen, 0, -172, 78, 102, roof);
  masonry(pen, 0, -104, 160, 68, glass);
  openings(pen, spaced(5, 29), -134, 14, 28);
  [-106, 106].forEach(x => cupola(pen, x, -108, 26, 42, roof));
  masonry(pen, 0, 0, 264, 108, glass, -0.7);
  openings(pen, spaced(5, 46), 0, 20, 56);
  spaced(6, 46).forEach(x => shaft(pen, x, 0, 16, 86, glass));
  gableEnd(pen, 0, -90, 110, 34, glass, 'tan');
}

/** `onion` gives the domes of the Slavic East. */
export function byzantineChurch(pen, {glass = 'cream', roof = 'blue', onion = false}) {
  for (const [x, y, scale] of [
    [-78, -100, 0.55],
    [78, -100, 0.55],
    [0, -150, 1],
  ]) {
    const drum = pen.at(x, y, {scale});
    masonry(drum, 0, 0, onion ? 84 : 116, 58, glass);
    openings(drum, spaced(onion ? 3 : 4, 26), -12, 14, 34);
    if (onion)
      drum.glass(symmetric('0,-176 24,-140 62,-100 42,-56! 0,-56'), roof, {
        cuts: bothSides(['0,-176 26,-100 16,-52']),
        lead: 5.5,
        tone: 0.4,
      });
    else cupola(drum, 0, -58, 66, 62, roof);
    finial(drum, 0, onion ? -172 : -122);
  }
  masonry(pen, 0, 0, 220, 100, glass, -0.5);
  pen.glass(archway(0, 0, 128, 170), roof, {lead: 5});
  pen.glass(archway(0, 0, 106, 158), glass, {lead: 4, tone: 0.4});
  openings(pen, spaced(3, 25), -98, 15, 34);
  openings(pen, [-86, 86], -32, 20, 44);
  portal(pen, 0, 0, 44, 72);
}

export function missionChurch(pen, {glass = 'cream', roof = 'orange'}) {
  const front = symmetric('0,-270 30,-258 42,-222! 60,-214 70,-172! 96,-160 108,-124! 108,0! 0,0');
  pen.glass(front, roof, {lead: 6});
  pen.glass(grow(front, -12), glass, {cuts: levels([-118]), lead: 4, tone: 0.3, vary: 0.3});
  for (const [x, y] of points('0,-194 -30,-132 30,-132')) {
    openings(pen, [x], y, 38, 50);
    pen.at(x, y - 10).glass(symmetric('0,-28 8,-22 10,-10 15,0! 0,2'), 'gold', {lead: 2.5, tone: 0.5});
  }
  finial(pen, 0, -272, 1.2);
  openings(pen, [-68, 68], -48, 18, 38);
  portal(pen, 0, 0, 56, 90, {surround: roof});
}

export function chapel(pen, {glass = 'white', roof = 'ruby'}) {
  masonry(pen, 0, -150, 46, 72, glass);
  openings(pen, [0], -182, 20, 30);
  pitchedRoof(pen, 0, -222, 64, 64, roof);
  finial(pen, 0, -284);
  masonry(pen, 0, 0, 144, 106, glass);
  gableEnd(pen, 0, -104, 164, 70, glass, roof);
  spokedDisc(pen, 0, -128, 13, 'sky', 'gold');
  openings(pen, [-50, 50], -36, 18, 44, {glass: 'gold', pointed: true});
  portal(pen, 0, 0, 42, 76, {pointed: true});
}

export function campanile(pen, {glass = 'orange', roof = 'teal'}) {
  masonry(pen, 0, 0, 80, 250, glass, -0.2);
  masonry(pen, 0, -250, 94, 70, 'cream');
  openings(pen, spaced(3, 27), -260, 17, 46);
  pitchedRoof(pen, 0, -320, 100, 90, roof);
  finial(pen, 0, -408);
  clockDial(pen, 0, -208, 25);
  [-110, 0].forEach(y => openings(pen, [0], y, 24, 50));
}

/** A small village church, whose `glass` is its roof. */
export function church(pen, {glass = 'ruby'}) {
  pen.glass(box(14, -150, 52, 150), 'cream', {lead: 5.5, tone: -0.4});
  pen.glass('6,-150! 40,-204! 74,-150!', glass, {lead: 5.5});
  pen.glass('-66,0! -66,-70! -18,-106! 30,-70! 30,0!', 'cream', {lead: 5.5}).dots([[-18, -70]], 9, LEAD, 0.8);
  pen.glass(rod('-72,-68 -18,-110! 36,-68', 13), glass, {lead: 5});
  pen.at(-18, -24, {scale: 0.8}).glass(ARCH, 'orange', {lead: 5});
  pen.at(42, -122, {scale: 0.5}).glass(ARCH, 'night', {lead: 5});
}

function swingingBell(pen) {
  pen.glass(oval(-22, 152, 17), 'orange', BRIGHT);
  pen
    .glass(symmetric('0,10 34,20 48,60 56,100 78,128! 0,128'), 'gold', paned('-70,50 0,56 70,50'))
    .lines(['-26,64 -32,94 -44,116'], 8, shade('light', 1));
  pen.glass(slab(-82, 122, 164, 22, 10), 'gold', BRIGHT);
  pen.glass(slab(-44, -10, 88, 26), 'brown', DEEP);
}

export function ringingBelfry(pen, {glass = 'ginger', roof = 'teal', hour = 3}) {
  masonry(pen, 0, 0, 230, 640, glass);
  finial(pen, 0, -704, 1.2);
  pitchedRoof(pen, 0, -640, 262, 70, roof);
  pen.glass(archway(0, -410, 190, 216), 'night', DEEP);
  pen.glass(slab(-128, -414, 256, 24), 'cream', BRIGHT);
  swingingBell(pen.at(16, -590, {turn: 14}));
  const clock = pen.at(0, -296);
  clock.glass(oval(0, 0, 80), roof, paned(...spokes(0, 0, 0, 90, 8, 0.5)));
  clock
    .glass(oval(0, 0, 63), 'white', BRIGHT)
    .wash(rods(spokes(0, 0, 50, 57, 12), 4))
    .feature(rods(['0,0 0,-44', spokes(0, 0, 0, 32, 12)[hour % 12]], 8));
}

export function notreDameFront(pen, {glass = 'cream'}) {
  pen.glass(points('-14,-220 0,-350 14,-220'), 'steel', FINE);
  for (const x of [-68, 68]) {
    masonry(pen, x, -210, 76, 110, glass, 0.4);
    openings(pen, spaced(2, 30, x), -232, 18, 68, {pointed: true});
    pen.glass(box(x - 42, -328, 84, 14), 'tan', FINE);
  }
  masonry(pen, 0, 0, 212, 216, glass);
  [-224, -108].forEach(y => pen.glass(box(-110, y, 220, 18), 'tan', FINE).lines(uprights(spaced(14, 15)), 3));
  spokedDisc(pen, 0, -157, 34, 'blue', 'ruby');
  openings(pen, [-83, -59, 59, 83], -124, 16, 60, {glass: 'blue', pointed: true});
  spaced(3, 68).forEach(x => portal(pen, x, 0, 40, 72, {glass: 'ruby', pointed: true}));
}

export function giraldaTower(pen, {glass = 'tan'}) {
  finial(pen, 0, -424);
  cupola(pen, 0, -400, 18, 26, 'gold');
  masonry(pen, 0, -350, 48, 52, 'cream');
  openings(pen, [0], -358, 18, 34);
  masonry(pen, 0, -280, 96, 70, 'cream');
  openings(pen, spaced(3, 28), -292, 17, 44);
  masonry(pen, 0, 0, 96, 280, glass, 0.4);
  [-356, -286].forEach(y => pen.glass(box(-54, y, 108, 12), 'orange', FINE));
  [-216, -144, -72].forEach(y => openings(pen, spaced(2, 24), y, 17, 44, {pointed: true}));
}
