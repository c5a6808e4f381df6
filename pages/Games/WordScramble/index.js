import {SIZES, deal} from '../../../logic/games/wordScramble';
import Filling from '../boards/Filling/Filling';
import LitPanes from '../boards/LitPanes';
import {sizeChoices} from '../sizeChoices';
import LetterTray from './LetterTray';
import WordSheet from './WordSheet';

function Board({round, onFinish}) {
  return (
    <Filling
      Sheet={WordSheet}
      Tray={LetterTray}
      gameId="word-scramble"
      hasHint
      onFinish={onFinish}
      puzzles={round.puzzles}
    />
  );
}

function Keepsake({round}) {
  return <LitPanes captionOf={({term}) => term} items={round.puzzles} />;
}

export default {
  choices: ({t}) =>
    sizeChoices(t, size => t('games.word-scramble.size', SIZES[size])),
  deal,
  Board,
  Keepsake,
};
