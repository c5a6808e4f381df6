import {useState} from 'react';
import {usePlacing} from '../../../../components/dragging/usePlacing';

function Turn({Puzzle, round, index, onNext}) {
  const puzzle = round.puzzles[index];
  const placing = usePlacing(puzzle);
  const turn = {
    placing,
    index,
    count: round.puzzles.length,
    onNext: () => onNext(placing),
  };
  return <Puzzle puzzle={puzzle} round={round} turn={turn} />;
}

/** A game's Board that plays `round.puzzles` one after another. `Puzzle` hands its `turn` to a PlacingBoard. */
export const inTurn = Puzzle =>
  function Board({round, onFinish}) {
    const [past, setPast] = useState({index: 0, correct: 0, total: 0});
    function next({correct, placedCount}) {
      const index = past.index + 1;
      const score = {
        correct: past.correct + correct,
        total: past.total + placedCount,
      };
      if (index < round.puzzles.length) {
        setPast({index, ...score});
      } else {
        onFinish(score);
      }
    }
    return (
      <Turn
        index={past.index}
        key={past.index}
        onNext={next}
        Puzzle={Puzzle}
        round={round}
      />
    );
  };
