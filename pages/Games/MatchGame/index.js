import {PAIRS, dealMatchGame} from '../../../logic/games/matchGame';
import WindowsKeepsake from '../boards/windows/WindowsKeepsake';
import {sizeChoices} from '../sizeChoices';
import Board from './Board';

export default {
  choices: ({t}) =>
    sizeChoices(t, size => t('games.match-game.size', {total: PAIRS[size]})),
  deal: dealMatchGame,
  Board,
  Keepsake: WindowsKeepsake,
};
