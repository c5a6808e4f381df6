import {useCallback, useLayoutEffect, useRef, useState} from 'react';
import {library} from '../../../data/Library';
import {useActions, useLanguage, useSaved} from '../../../data/Store/hooks';
import {
  applyChange,
  blanking,
  fillsOf,
  progressOn,
  undoingOf,
} from '../../../logic/games/colourASaint';

export const useSaintName = page =>
  library.get('saints', page.saintId).name[useLanguage().locale];

/** The store holds the picture, so every change is kept at once. Only the way back is held here. */
export function usePainting(page) {
  const {colourPicture} = useActions();
  const fills = fillsOf(useSaved('colouring'), page);
  const [paint, choosePaint] = useState('gold');
  const [undoings, setUndoings] = useState([]);
  const store = change => colourPicture(page.id, applyChange(fills, change));

  function make(change) {
    const undoing = undoingOf(fills, change);
    if (undoing) {
      store(change);
      setUndoings([...undoings, undoing]);
    }
  }

  function undo() {
    store(undoings.at(-1));
    setUndoings(undoings.slice(0, -1));
  }

  // `fill` never changes, so that a tap draws only its own region again.
  const latestFill = useRef();
  useLayoutEffect(() => {
    latestFill.current = id => make({[id]: paint});
  });
  const fill = useCallback(id => latestFill.current(id), []);

  return {
    fills,
    progress: progressOn(page, fills),
    paint,
    choosePaint,
    fill,
    canUndo: undoings.length > 0,
    undo,
    startAgain: () => make(blanking(page)),
  };
}
