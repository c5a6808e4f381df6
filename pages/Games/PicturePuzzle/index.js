import {SIDES, dealPicturePuzzle} from '../../../logic/games/picturePuzzle';
import WindowsKeepsake from '../boards/windows/WindowsKeepsake';
import {sizeChoices} from '../sizeChoices';
import Board from './Board';

export default {
  choices: ({t}) =>
    sizeChoices(t, size =>
      t('games.picture-puzzle.size', {total: SIDES[size] ** 2}),
    ),
  deal: dealPicturePuzzle,
  Board,
  Keepsake: WindowsKeepsake,
};
