// Arms, marks and other details laid over a figure.
import {rod, scallop} from '../../../engine/cut.js';
import {shade} from '../../../engine/palette.js';
import {along, bothSides, oval, petal, range, star, symmetric, taper} from '../../../engine/shapes.js';
import {cuff, cutSleeve, sleeve} from '../../people/body/arms.js';
import {hand} from '../../people/body/hands.js';
import {posture} from '../../people/body/posture.js';
import {PEOPLE} from '../../people/cast.js';
import {lookUp, parse} from '../../people/options.js';
import {GARMENTS, readOutfit} from '../../people/wardrobe.js';
import {BRIGHT, FINE, beads, hoop, paned, slab} from '../../shared/ornaments.js';
import {points} from '../../shared/points.js';
import {eachSide} from '../../shared/scenery.js';

const UPRIGHT = {stance: 'stand', anchor: 'neck', build: 'average', lean: 0, breadth: 1};

/** Takes the `who`, `at` and `scale` of the standing figure that it follows. */
export function garmentFront(pen, {who = 'jesus'}) {
  const person = lookUp(PEOPLE, who, 'who');
  const look = {...UPRIGHT, ...readOutfit(person.outfit), ...person};
  const outermost = parse(look.wears.at(-1));
  GARMENTS[outermost.kind].body(posture(pen, look).body, outermost, look);
}

/** One wing, rising 400 from its root, with its feathers to the right. */
export function seraphWing(pen, {glass = ['ruby', 'orange', 'gold']}) {
  glass.forEach((colour, row) => {
    const reach = 1 - row * 0.27;
    range(6).forEach(i => {
      const length = (190 + i * 42) * reach;
      const quill = `0,0 -14,${-length * 0.55} 0,${-length}`;
      pen
        .at(0, 0, {turn: 40 - i * 8})
        .glass(petal(quill, 62 - row * 9), colour, {lead: 5, tone: (i % 2) * 0.6})
        .lines([quill], 4, shade(colour, -1));
    });
  });
  pen.glass(scallop(rod('4,-10 -4,-70', 30), 12), glass[0], BRIGHT);
}

/** Hangs from the origin. */
export function hoopEarring(pen, {jewel = 'teal'}) {
  pen.glass(hoop(0, 22, 23, 11), 'gold', FINE);
  beads(pen, points('-17,50 17,50 0,58'), 9, jewel);
}

/** Laid over a figure's lips, which are at the origin. */
export function offeredTongue(pen) {
  pen.glass(oval(0, 1, 16, 11), 'rose', {lead: 1, tone: -0.6}).feature(oval(0, 1, 13, 7.5), shade('wine', -1));
  pen.glass(symmetric('0,2 9,4! 8,12 0,16'), 'rose', {lead: 1.2, tone: 0.1});
}

/** Faces right. The origin is the middle of its high sash. */
export function expectantWaist(pen, {glass = 'orange', sash = 'wine'}) {
  pen.glass('-92,0! 100,0! 156,160 150,420! -116,420!', glass, {
    cuts: ['-50,100 -64,430', '10,100 8,430', '80,100 82,430'],
    tone: -0.3,
    vary: 0.4,
  });
  pen.glass('-92,0! 100,0! 160,56 172,134 118,204 20,212 -66,140', glass, {tone: 0.5});
  pen.glass(taper('-96,6 0,-4 106,0', 28), sash, {lead: 5.5});
}

/**
 * Cut in one piece from the cheeks down, for a beardless figure whose head is upright and frontal.
 * The origin is the base of the neck.
 */
export function waistLongBeard(pen, {glass = 'white', skin = 'skinTan'}) {
  const outline = symmetric(
    '0,-61 20,-63 42,-60! 60,-76 68,-100! 77,-60 82,10 72,90 74,160 56,246! 44,216! 40,262 24,312! 16,290! 0,350',
  );
  pen
    .glass(outline, glass, {lead: 3.5, tone: 0.4})
    .wash(symmetric('0,-49 14,-51 30,-49! 21,-31 0,-25'), shade(skin, 0.3))
    .wash(petal('-17,-41 0,-35 17,-41', 9), shade('ruby'), 0.35)
    .features(['-23,-46 0,-39 23,-46'], 4)
    .lines(
      bothSides(['24,-56 42,-48 54,-32', '66,-48 66,20 56,90 58,190', '42,-20 46,50 34,130 36,210']),
      4,
      shade('grey'),
    )
    .lines(bothSides(['14,-12 22,60 12,150 14,270']), 4, shade('grey'));
}

/** The origin is the base of the neck. */
export function leafGirdle(pen, {glass = ['green', 'lime']}) {
  eachSide(pen, side => {
    for (const [x, y] of along('112,326 60,338 0,342', 30))
      glass.forEach((colour, i) => {
        const rib = `${x - 14},${y} ${x + 30},${y + (i ? 26 : -26)}`;
        side.glass(petal(rib, 27), colour, FINE).lines([rib], 2.5);
      });
  });
}

/** The origin is the wrist, and the fingers point up. */
export function restingHand(pen, {skin = 'skinTan'}) {
  hand(pen, 'rest', skin);
}

/** Reaches left from a shoulder at the origin. `fingers` is where they point, in degrees clockwise from up. */
export function huggingArm(
  pen,
  {elbow = [-40, 170], wrist = [-200, 190], fingers = -70, sleeves = 'loose teal', skin = 'skinTan', girth = 1},
) {
  const cloth = parse(sleeves);
  const cut = cutSleeve({shoulder: [0, 0], elbow, wrist}, cloth.kind, girth);
  sleeve(pen, cut, cloth, skin);
  restingHand(pen.at(...wrist, {flip: true, turn: -fingers}), {skin});
  cuff(pen, cut, cloth, skin);
}

export function gloriousMark(pen) {
  pen.glass(star(0, 0, 29, 15, 8), 'light', {lead: 2, tone: 0.7}).wash(oval(0, 0, 8.5), shade('ruby'));
}

/** Hangs from its cut end at the origin. `sway` is how far it snakes to each side. */
export function severedPlait(pen, {glass = 'chestnut', tie = 'gold', links = 9, sway = 14}) {
  const hair = pen.bent(([x, y]) => [x + Math.sin(y / 60) * sway, y]);
  const end = links * 24 + 22;
  const sheen = shade(glass, 1);
  hair
    .glass('-14,14! -32,-52! -14,-44! -6,-60! 6,-46! 30,-56! 14,14!', glass, FINE)
    .lines(['-6,6 -16,-40', '6,6 14,-42'], 4, sheen);
  hair
    .at(0, end)
    .glass('-14,-6! -28,36 -20,76! -6,56! 6,88! 28,40 14,-6!', glass, FINE)
    .lines(['-6,8 -16,54', '6,8 10,62'], 4, sheen);
  for (const i of range(links).reverse())
    hair
      .at(0, i * 24, {flip: i % 2 === 1})
      .glass(petal('-24,-8 -12,24 14,52', 34), glass, {lead: 4, tone: i % 2 ? 0.2 : 0.6})
      .lines(['-20,2 -10,24 6,42'], 4, sheen);
  hair.glass(slab(-21, end - 8, 42, 18), tie, FINE);
}

/** The origin is the tie; the hair hangs below it. */
export function shornLock(pen, {glass = 'blond', tie = 'ruby'}) {
  const tress = '-32,-52! 34,-58! 20,0 52,70 44,134 70,200! 32,184! 34,238! -4,200! -26,226! -42,156 -30,84 -20,0';
  pen
    .glass(tress, glass, paned('-10,-70 -6,0 -2,84 -14,150 -4,206', '14,-70 7,0 26,76 16,136 34,190'))
    .lines(
      ['-14,30 -16,90 -28,150 -22,196', '6,40 10,90 2,150 22,206', '28,40 38,84 32,136 50,180'],
      4,
      shade(glass, -1),
    );
  pen.glass(slab(-27, -11, 54, 22), tie, FINE);
}
