import {useState} from 'react';
import {useLanguage} from '../../../data/Store/hooks';
import {
  NOTHING_SPOTTED,
  giveHint,
  tapSpot,
} from '../../../logic/games/spotTheDifference';

function lampWords({foundIds, hintedId, misses}, {spots}, round, t) {
  const say = (key, values) => t(`games.spot-the-difference.${key}`, values);
  if (hintedId) {
    return {text: say('hinted')};
  }
  if (misses) {
    return {text: say('miss')};
  }
  const count = spots.length - foundIds.length;
  return foundIds.length
    ? {lead: say('found'), text: say('left', {count})}
    : {text: say(round.isMirrored ? 'mirror' : 'prompt')};
}

/** Plays the round's pairs one after another. */
export function useSpotting(round, onFinish) {
  const {t} = useLanguage();
  const [past, setPast] = useState({index: 0, total: 0, hints: 0});
  const [play, setPlay] = useState(NOTHING_SPOTTED);
  const pair = round.windows[past.index];
  const isLast = pair === round.windows.at(-1);

  function next() {
    const total = past.total + pair.spots.length;
    const hints = past.hints + play.hints;
    if (isLast) {
      onFinish({correct: total - hints, total});
    } else {
      setPast({index: past.index + 1, total, hints});
      setPlay(NOTHING_SPOTTED);
    }
  }

  return {
    pair,
    number: past.index + 1,
    isLast,
    foundIds: play.foundIds,
    hintedId: play.hintedId,
    isComplete: play.foundIds.length === pair.spots.length,
    note: lampWords(play, pair, round, t),
    hint: () => setPlay(before => giveHint(pair.spots, before)),
    tap: id => setPlay(before => tapSpot(pair.spots, before, id)),
    next,
  };
}
