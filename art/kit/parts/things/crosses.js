// Crosses of every shape.
import {join, rod, rods} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, box, oval, symmetric} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, beads, hoop, paned, points} from '../../shared/ornaments.js';

export function cross(pen, {glass = 'brown'}) {
  pen
    .glass(join(box(-12, -110, 24, 230), box(-58, -66, 116, 24)), glass, {lead: 5.5, tone: 0.5})
    .lines(['0,-100 0,100', '-50,-54 50,-54'], 6, shade('light'));
}

export function crucifix(pen, {glass = 'brown'}) {
  pen.glass(join(box(-17, -200, 34, 260), box(-84, -156, 168, 32)), glass, {lead: 5.5});
  pen.glass(box(-17, -190, 34, 14), 'cream', {lead: 3});
  beads(pen, [[-2, -142]], 20, 'gold');
  pen.glass(
    join(
      rod('-68,-144 -14,-120! 14,-120! 68,-144', 11),
      rod('0,-116 0,-78', 27),
      rods(['-6,-70 -9,-42 -2,-10', '6,-70 4,-42 2,-10'], 12),
    ),
    'cream',
    {lead: 3},
  );
  pen.glass(points('-16,-84 16,-84 18,-56 -16,-62'), 'white', {lead: 3});
  pen.glass(oval(-3, -138, 11, 13), 'cream', {lead: 3}).lines(['-13,-128 -10,-147 4,-148 8,-128'], 6);
}

export function crossStaff(pen, {glass = 'gold', pennant}) {
  if (pennant)
    pen
      .glass('0,-310! 70,-318 160,-296! 124,-276! 154,-246! 70,-258 0,-250!', pennant, BRIGHT)
      .wash(rods(['20,-282 104,-284', '54,-306 54,-264'], 10), shade('ruby'));
  pen.glass(rods(['0,-450 0,640', '-58,-386 58,-386'], 19), glass, paned('-20,-200 20,-200', '-20,200 20,200'));
}

/** Stands on its foot, 700 tall, with the beam centred 520 above it. */
export function largeCross(pen, {glass = 'brown'}) {
  pen
    .glass(box(-34, -700, 68, 700), glass, paned('-40,-330 40,-350', '-40,-160 40,-180'))
    .lines(['-10,-690 -4,-620 -12,-560', '10,-470 2,-300 12,-40']);
  pen
    .glass(box(-230, -552, 460, 64), glass, paned('-90,-560 -100,-480', '100,-560 90,-480'))
    .lines(['-216,-526 -80,-532 40,-524', '-20,-508 100,-512 216,-520']);
}

export function saltire(pen, {glass = 'brown'}) {
  [-36, 36].forEach(turn =>
    pen
      .at(0, 0, {turn})
      .glass(box(-20, -170, 40, 340), glass, paned('-30,-80 30,-90', '-30,90 30,80'))
      .lines(['-4,-160 5,0 -4,160']),
  );
}

export function ornateCross(pen, {glass = 'gold', jewel = 'ruby'}) {
  pen.glass(hoop(0, -110, 62, 18), glass, DEEP);
  pen
    .glass(symmetric('0,-200 24,-200! 12,-122! 88,-134! 88,-86! 12,-98! 22,50! 0,50'), glass, BRIGHT)
    .dots(along('0,-80 0,44', 18), 3.5);
  beads(pen, points('0,-110 -68,-110 68,-110 0,-180'), 11, jewel);
}
