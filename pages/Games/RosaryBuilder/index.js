import {SET_EMBLEMS} from '../../../logic/games/mysteries';
import {dealRosaryBuilder} from '../../../logic/games/rosaryBuilder';
import {inTurn} from '../boards/placing/inTurn';
import Stretch from './Stretch';
import WholeRosary from './WholeRosary';

export default {
  choices: ({t}) =>
    Object.entries(SET_EMBLEMS).map(([id, emblem]) => ({
      id,
      emblem,
      text: t(`games.rosary-builder.sets.${id}.name`),
      caption: t(`games.rosary-builder.sets.${id}.days`),
    })),
  deal: dealRosaryBuilder,
  Board: inTurn(Stretch),
  Keepsake: WholeRosary,
};
