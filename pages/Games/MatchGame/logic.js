import {useCallback, useState} from 'react';
import {useLanguage} from '../../../data/Store/hooks';
import {
  ALL_FACE_DOWN,
  readCards,
  turnCard,
} from '../../../logic/games/matchGame';

/** What the lamp says with no card open, with one and with two. */
const ADVICE = ['prompt', 'second', 'miss'];

function lampWords({named, hinted, openCount}, t) {
  return named
    ? {lead: t('games.match-game.pair'), text: named.title}
    : {text: t(`games.match-game.${hinted ? 'hint' : ADVICE[openCount]}`)};
}

export function useCards(round) {
  const {t} = useLanguage();
  const [play, setPlay] = useState(ALL_FACE_DOWN);
  const cards = readCards(round, play);
  return {
    ...cards,
    note: lampWords(cards, t),
    // Kept the same, so that a turn redraws only the cards it changes.
    turn: useCallback(
      card => setPlay(before => turnCard(round, before, card)),
      [round],
    ),
  };
}
