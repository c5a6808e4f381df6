import {dealSpotTheDifference} from '../../../logic/games/spotTheDifference';
import WindowsKeepsake from '../boards/windows/WindowsKeepsake';
import {sizeChoices} from '../sizeChoices';
import Board from './Board';

export default {
  choices: ({t}) =>
    sizeChoices(t, size => t(`games.spot-the-difference.sizes.${size}`)),
  deal: dealSpotTheDifference,
  Board,
  Keepsake: WindowsKeepsake,
};
