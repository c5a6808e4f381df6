import {SIZES, dealGuessTheSaint} from '../../../logic/games/guessTheSaint';
import {sizeChoices} from '../sizeChoices';
import Board from './Board';

const choices = ({t}) =>
  sizeChoices(t, size =>
    t(`games.guess-the-saint.${SIZES[size].familiar ? 'familiar' : 'anyone'}`, {
      total: SIZES[size].count,
    }),
  );

export default {choices, deal: dealGuessTheSaint, Board};
