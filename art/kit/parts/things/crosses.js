// Crosses of every shape.
import {join, rod, rods, soften} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, box, oval, range, spokes, symmetric, taper} from '../../../engine/shapes.js';
import {BRIGHT, DEEP, FINE, beads, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {levels, uprights} from '../../shared/scenery.js';
import {leaf} from '../nature/plants.js';

export function cross(pen, {glass = 'brown'}) {
  pen
    .glass(join(box(-12, -110, 24, 230), box(-58, -66, 116, 24)), glass, {lead: 5.5, tone: 0.5})
    .lines(['0,-100 0,100', '-50,-54 50,-54'], 6, shade('light'));
}

export function crucifix(pen, {glass = 'brown', corpus = 'cream'}) {
  const carved = {lead: 2.6};
  pen.glass(join(box(-19, -206, 38, 270), box(-86, -160, 172, 34)), glass, {lead: 5.5});
  pen.glass(box(-15, -194, 30, 14), 'cream', carved).dots(along('-12,-187 12,-187', 6), 1.6);
  beads(pen, [[-3, -137]], 22, 'gold');
  const arms = bothSides(['10,-117 40,-128 66,-143']).map(line => taper(line, 13, 8));
  const legs = ['-6,-74 -12,-44 -3,-16 -5,-2', '6,-74 1,-44 4,-16 5,-2'].map(line => taper(line, 16, 7));
  legs.forEach(leg => pen.glass(leg, corpus, carved));
  pen.glass(
    soften(
      join(...arms, oval(-70, -145, 7, 6), oval(70, -145, 7, 6), symmetric('0,-126 16,-118 11,-92 13,-76! 0,-76')),
      3,
    ),
    corpus,
    carved,
  );
  pen.glass('-15,-84! 0,-81 15,-86! 21,-58! 11,-64! -16,-60!', 'white', carved).lines(['-13,-70 2,-72 13,-81'], 1.8);
  const head = pen.at(-4, -135, {turn: -16});
  head.glass('-15,15! -13,-8 0,-16 13,-8 15,15! 0,18', 'chestnut', {lead: 2.4, tone: 0.8});
  head
    .glass(oval(0, 0, 9, 11), corpus, {lead: 1})
    .lines(bothSides(['2,-1 4,0.5 7,-1']), 1.6)
    .lines(['-8,6 0,11 8,6'], 5);
}

/** `pennant` names the glass of a flag. */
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

/** Saint Nino's cross with its drooping arms; `tie` is the glass of the hair that binds it. */
export function grapevineCross(pen, {glass = 'brown', tie = 'umber'}) {
  leaf(pen.at(4, -290, {turn: 52, scale: 0.8}), {glass: 'lime'});
  leaf(pen.at(-2, -96, {turn: -50, scale: 0.8}), {glass: 'lime'});
  leaf(pen.at(2, -66, {turn: 54, scale: 0.8}), {glass: 'green'});
  pen
    .glass(rod('2,-330 -4,-270 4,-170 -4,-80 2,10 -2,130', 28), glass, paned('-30,-140 30,-150', '-30,70 30,60'))
    .lines(['2,-326 -4,-270', '4,-200 2,-140 -5,-70', '2,60 -2,124']);
  pen
    .glass(rod('-92,-184 -52,-222 0,-238 52,-222 92,-184', 27), glass, BRIGHT)
    .lines(bothSides(['30,-232 60,-216 88,-188']));
  pen.glass(taper('4,-232 22,-200 16,-172 28,-146', 17, 5), tie, FINE);
  for (const strand of bothSides(['-19,-257 19,-217']))
    pen.glass(rod(strand, 16), tie, FINE).lines([strand], 3, shade('tan'));
}

export function boundReedCross(pen, {glass = 'tan'}) {
  pen.glass(rod('0,-400 0,460', 19), glass, paned(...levels(range(10).map(i => i * 80 - 360))));
  pen.glass(rod('-66,-316 66,-316', 18), glass, paned(...uprights([-42, 42])));
  pen.glass(rods(['-14,-330 14,-302', '14,-330 -14,-302'], 8), 'ruby', {lead: 3});
}

/** Saint Brigid's cross, with the origin at its woven square. */
export function rushCross(pen, {glass = 'blond', tie = 'green'}) {
  const quarters = range(4).map(i => pen.at(0, 0, {turn: i * 90}));
  for (const arm of quarters) {
    arm.glass('-14,0! -10,-128! -19,-172! 47,-172! 38,-128! 42,0!', glass, {
      ...paned('4,0 6,-128! 3,-176', '24,0 22,-128! 25,-176'),
      lead: 4.5,
    });
    arm.glass(slab(-14, -137, 56, 17, 6), tie, FINE);
  }
  for (const reach of [54, 36, 18])
    for (const arm of quarters)
      arm.glass(box(-reach, -reach, reach * 2 - 18, 18), glass, {lead: 3.5, tone: 1.3 - reach / 36});
}

export function silverMissionCross(pen, {glass = 'silver', jewel = 'ruby'}) {
  const head = pen.at(0, -268);
  pen.glass(rod('0,-180 0,640', 18), 'brown', FINE);
  head
    .glass(
      symmetric('0,-104 36,-104! 17,-17! 92,-36! 92,36! 17,17! 34,124! 0,124'),
      glass,
      paned(...spokes(0, 0, 0, 60, 4, 0.5)),
    )
    .dots([...along('0,-92 0,116', 16), ...along('-80,0 80,0', 16)], 4, shade('steel', -1));
  beads(head, [[0, 0]], 23, jewel);
  beads(head, [[0, 138]], 20, glass);
}

export function trinitarianCross(pen) {
  pen.glass(box(-74, -42, 148, 40), 'blue', BRIGHT);
  pen.glass(box(-20, -96, 40, 192), 'ruby', {lead: 5.5, tone: 0.1});
}

/** The cloth cross sewn on a Camillian's habit. */
export function camillianCross(pen, {glass = 'ruby'}) {
  pen.glass(join(box(-25, -104, 50, 220), box(-80, -56, 160, 50)), glass, paned(...uprights([-25, 25])));
}
