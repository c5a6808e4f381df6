import {useRef, useState} from 'react';
import {useStillness} from '../../../components/layout/useStillness';
import {useLanguage} from '../../../data/Store/hooks';
import {unique} from '../../../logic/lists';

/** Each clue lifts the panes of its own hue. */
export const CLUE_PANES = {
  epithet: {emblem: 'speech', hue: 'ruby'},
  story: {emblem: 'book', hue: 'sapphire'},
  feast: {emblem: 'feast', hue: 'amber'},
  letter: {emblem: 'scramble', hue: 'violet'},
};

export function useRiddle({clues, correctIndex}) {
  const {t, formatFeast} = useLanguage();
  const isStill = useStillness();
  const column = useRef();
  const [asked, setAsked] = useState([]);
  const [shown, setShown] = useState();
  const [chosenIndex, setChosenIndex] = useState();
  const texts = {
    ...clues,
    feast: t('games.guess-the-saint.feastIs', {date: formatFeast(clues.feast)}),
    letter: t('games.guess-the-saint.letterIs', {letter: clues.letter}),
  };
  return {
    column,
    asked,
    shown,
    clue: texts[shown],
    chosenIndex,
    isAnswered: chosenIndex !== undefined,
    isRight: chosenIndex === correctIndex,
    ask(kind) {
      setAsked(unique([...asked, kind]));
      setShown(kind);
    },
    choose(index) {
      setChosenIndex(index);
      // On a short screen the names are below the window that is about to clear.
      column.current?.scrollTo({y: 0, animated: !isStill});
    },
  };
}
