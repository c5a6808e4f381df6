import {dealFeastDayMatch} from '../../../logic/games/feastDayMatch';
import {SAINTS_AT_ONCE} from '../../../logic/games/saintPuzzles';
import {inTurn} from '../boards/placing/inTurn';
import SaintsKeepsake from '../boards/placing/SaintsKeepsake';
import {sizeChoices} from '../sizeChoices';
import Leaves from './Leaves';

export default {
  choices: ({t}) =>
    sizeChoices(t, size =>
      t('games.feast-day-match.size', {count: SAINTS_AT_ONCE[size]}),
    ),
  deal: dealFeastDayMatch,
  Board: inTurn(Leaves),
  Keepsake: SaintsKeepsake,
};
