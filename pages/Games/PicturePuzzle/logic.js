import {useState} from 'react';
import {useLanguage} from '../../../data/Store/hooks';
import {
  asDealt,
  readPieces,
  swapPieces,
} from '../../../logic/games/picturePuzzle';

function lampWords({hinted, hasJustSet, done, total}, t) {
  if (hinted !== undefined) {
    return {lead: t('question.goodTry'), text: t('placing.hint')};
  }
  return hasJustSet
    ? {
        lead: t('games.picture-puzzle.fits'),
        text: t('games.picture-puzzle.left', {total: total - done}),
      }
    : {text: t('games.picture-puzzle.prompt')};
}

export function usePieces(round) {
  const {t} = useLanguage();
  const [play, setPlay] = useState(() => asDealt(round));
  const [isPeeking, setIsPeeking] = useState(false);
  const pieces = readPieces(play);
  return {
    ...pieces,
    isPeeking,
    note: isPeeking
      ? {text: t('games.picture-puzzle.peeking')}
      : lampWords(pieces, t),
    togglePeek: () => setIsPeeking(!isPeeking),
    swap: (moved, displaced) =>
      setPlay(before => swapPieces(before, moved, displaced)),
  };
}
