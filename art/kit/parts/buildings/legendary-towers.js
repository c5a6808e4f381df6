// Towers from the legends of the saints, with the origin at the middle of the base.
import {shade} from '../../../engine/palette.js';
import {archway, battlements, finial, masonry, pitchedRoof, portal} from '../../shared/scenery.js';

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
