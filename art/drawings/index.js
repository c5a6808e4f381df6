// Every fixed drawing, by the name that the app asks for.
import {cardBack} from './cardBack.js';
import {emblems} from './emblems.js';
import {readSvg} from './files.js';
import {grounds} from './grounds.js';
import {lancet} from './lancet.js';
import {medals} from './medals.js';
import {niche} from './niche.js';
import {pauses} from './pauses.js';
import {rosary} from './rosary.js';
import {poses} from './poses.js';
import {roses} from './roses.js';
import {surrounds} from './surrounds.js';
import {tiles} from './tiles.js';
import {walk} from './walk.js';
import {veils} from './veils.js';

export const DRAWINGS = {
  mark: {svg: readSvg('mark'), pixels: 600},
  bookmark: {svg: readSvg('bookmark'), pixels: 72},
  divider: {svg: readSvg('divider'), pixels: 480},
  lancet,
  'card-back': cardBack,
  ...emblems,
  ...grounds,
  ...medals,
  ...niche,
  ...pauses,
  ...rosary,
  ...poses,
  ...roses,
  ...surrounds,
  ...tiles,
  ...walk,
  ...veils,
};
