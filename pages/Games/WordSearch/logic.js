import {useCallback, useState} from 'react';
import {
  NOTHING_FOUND,
  showWord,
  strokeRun,
  tapCell,
} from '../../../logic/games/wordHunt';
import {hueAt} from '../boards/LitPanes';

export function useHunt(round) {
  const [hunt, setHunt] = useState(NOTHING_FOUND);
  // Kept the same, so that a move redraws only the cells it changes.
  const tap = useCallback(
    cell => setHunt(before => tapCell(round, before, cell)),
    [round],
  );
  const words = round.words.map((word, index) => ({
    ...word,
    hue: hueAt(index),
    isFound: hunt.foundIds.includes(word.id),
  }));
  const shown = words.find(({id}) => id === hunt.shownId);
  return {
    words,
    shown,
    hinted: shown?.isFound ? undefined : shown,
    found: words.filter(word => word.isFound),
    run: hunt.run,
    hasMissed: hunt.hasMissed,
    isComplete: hunt.foundIds.length === words.length,
    score: {correct: words.length - hunt.helpedIds.length, total: words.length},
    show: word => setHunt(before => showWord(before, word)),
    tap,
    stroke: run => setHunt(before => strokeRun(round, before, run)),
  };
}
