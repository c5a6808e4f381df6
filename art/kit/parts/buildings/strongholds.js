// Castles, walls, towers and the stone monuments of Ireland.
import {shade} from '../../../engine/palette.js';
import {box, symmetric} from '../../../engine/shapes.js';
import {points} from '../../shared/points.js';
import {
  archway,
  battlements,
  brickwork,
  casements,
  cupola,
  eachSide,
  finial,
  inTurn,
  levels,
  masonry,
  openings,
  pitchedRoof,
  portal,
  spaced,
  streamer,
  twinCorners,
} from '../../shared/scenery.js';

export function castleTower(pen, {glass = 'grey', flag = 'ruby', windows = 1}) {
  if (flag) streamer(pen, 0, -280, flag);
  masonry(pen, 0, 0, 104, 250, glass, 0.3);
  battlements(pen, 0, -250, 128, glass);
  openings(pen, spaced(windows, 30), -160, 21, 52, {glass: 'gold'});
  portal(pen, 0, 0, 44, 76, {surround: glass});
}

export function castle(pen, {glass = 'grey', roof = 'ruby'}) {
  castleTower(pen.at(0, -50, {scale: 0.85}), {glass, flag: roof, windows: 2});
  masonry(pen, 0, 0, 140, 116, glass, 0.5);
  battlements(pen, 0, -116, 116, glass);
  eachSide(pen, side => {
    masonry(side, 84, 0, 56, 190, glass);
    pitchedRoof(side, 84, -190, 76, 86, roof);
    [-130, -56].forEach(y => openings(side, [84], y, 17, 38));
  });
  portal(pen, 0, 0, 56, 84);
}

export function cityGate(pen, {glass = 'tan', open = true}) {
  masonry(pen, 0, 0, 150, 180, glass, 0.4);
  battlements(pen, 0, -180, 140, glass);
  eachSide(pen, side => {
    masonry(side, 104, 0, 70, 230, glass, -0.1);
    battlements(side, 104, -230, 88, glass);
    openings(side, [104], -156, 18, 44);
  });
  portal(pen, 0, 0, 90, 140, {glass: open ? 'night' : 'brown', surround: 'cream'});
}

/** As wide as the window. */
export function cityWall(pen, {glass = 'tan', gate = true, open = false}) {
  masonry(pen, 0, 0, 820, 140, glass, -0.2);
  battlements(pen, 0, -140, 820, glass);
  [-275, 275].forEach(x => castleTower(pen.at(x, 0, {scale: 0.9}), {glass, flag: false}));
  if (gate) cityGate(pen, {glass, open});
}

export function roundTower(pen, {glass = 'grey', roof = 'steel'}) {
  pen.glass(twinCorners('30,-320 44,0'), glass, {
    cuts: brickwork(-50, -320, 100, 320, 36),
    tone: x => 0.4 - x / 60,
    vary: 0.3,
    lead: 5.5,
  });
  pitchedRoof(pen, 0, -320, 74, 72, roof);
  [-276, -176].forEach(y => openings(pen, [0], y, 17, 32));
  openings(pen, [0], -50, 28, 54, {glass: 'brown'});
}

export function beehiveHut(pen, {glass = 'grey'}) {
  pen.glass(symmetric('0,-180 62,-146 98,-70 104,0! 0,0'), glass, {
    cuts: brickwork(-110, -182, 220, 182, 26),
    lead: 5.5,
    tone: 0.3,
  });
  pen.glass(twinCorners('20,-76 27,0'), 'black', {lead: 5, tone: -0.6});
  pen.glass(box(-36, -94, 72, 20), glass, {lead: 5, tone: 0.9});
}

export function lighthouse(pen, {glass = 'white', stripe = 'ruby'}) {
  eachSide(pen, side => side.glass(points('20,-280 120,-316 120,-240'), 'light', {lead: 4, tone: 0.6}));
  pen.glass(twinCorners('32,-250 54,0'), (x, y) => inTurn([glass, stripe], Math.floor(y / 50)), {
    cuts: levels(spaced(4, 50, -125)),
    tone: 0.3,
    vary: 0.2,
  });
  casements(pen, [0], -280, 46, 'gold');
  cupola(pen, 0, -310, 34, 32, stripe);
  pen.glass(box(-46, -256, 92, 14), 'black', {lead: 4, tone: 0.8});
  [-156, 0].forEach(y => openings(pen, [0], y, 24, 38));
}

export function threeWindowTower(pen, {glass = 'steel', roof = 'ruby'}) {
  finial(pen, 0, -372, 0.8);
  pitchedRoof(pen, 0, -284, 156, 96, roof);
  masonry(pen, 0, 0, 164, 268, glass, -0.2);
  battlements(pen, 0, -266, 188, glass);
  [-51, 0, 51].forEach(x =>
    pen.glass(archway(x, -148, 38, 92), 'gold', {lead: 6, tone: 0.4}).wash(archway(x, -158, 16, 68), shade('light', 1)),
  );
  portal(pen, 0, 0, 54, 92);
}
