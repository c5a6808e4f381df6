import {
  dealTriviaTournament,
  questionCount,
} from '../../../logic/games/triviaTournament';
import {sizeChoices} from '../sizeChoices';
import Board from './Board';

const choices = ({t}) =>
  sizeChoices(t, size =>
    t('games.trivia-tournament.size', {total: questionCount(size)}),
  );

export default {choices, deal: dealTriviaTournament, Board};
