import {dealSaintsMatch} from '../../../logic/games/saintsMatch';
import {inTurn} from '../boards/placing/inTurn';
import SaintsKeepsake from '../boards/placing/SaintsKeepsake';
import {sizeChoices} from '../sizeChoices';
import Windows from './Windows';

export default {
  choices: ({t}) =>
    sizeChoices(t, size => t(`games.saints-match.sizes.${size}`)),
  deal: dealSaintsMatch,
  Board: inTurn(Windows),
  Keepsake: SaintsKeepsake,
};
