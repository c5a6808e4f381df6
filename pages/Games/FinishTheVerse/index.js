import {library} from '../../../data/Library';
import {useLanguage} from '../../../data/Store/hooks';
import {SIZES, deal} from '../../../logic/games/finishTheVerse';
import Filling from '../boards/Filling/Filling';
import LitPanes from '../boards/LitPanes';
import {sizeChoices} from '../sizeChoices';
import VerseSheet from './VerseSheet';
import WordTray from './WordTray';

function Board({round, onFinish}) {
  return (
    <Filling
      Sheet={VerseSheet}
      Tray={WordTray}
      gameId="finish-the-verse"
      onFinish={onFinish}
      puzzles={round.puzzles}
    />
  );
}

function Keepsake({round}) {
  const {locale} = useLanguage();
  return (
    <LitPanes
      captionOf={verse => library.cite(verse.ref, locale)}
      items={round.puzzles}
    />
  );
}

export default {
  choices: ({t}) =>
    sizeChoices(t, size =>
      t(`games.finish-the-verse.sizes.${size}`, {total: SIZES[size].count}),
    ),
  deal,
  Board,
  Keepsake,
};
