import {SIZES, deal} from '../../../logic/games/wordSearch';
import LitPanes from '../boards/LitPanes';
import {sizeChoices} from '../sizeChoices';
import Board from './Board';

function Keepsake({round}) {
  return <LitPanes captionOf={({term}) => term} items={round.words} />;
}

export default {
  choices: ({t}) =>
    sizeChoices(t, size =>
      t(`games.word-search.sizes.${size}`, {total: SIZES[size].count}),
    ),
  deal,
  Board,
  Keepsake,
};
