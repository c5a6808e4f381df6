import {useEffect, useRef, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {isWobble, nearestBox, visibleParts} from '../../logic/dropping';
import {arrange} from '../../styles/arrange';
import {DragContext} from './context';
import {boxOf} from './measure';

const LOOK_EVERY_MS = 80;

// Spots are measured afresh each time, so scrolling never leaves them out of date.
async function spotAt(point, spots, scroller) {
  const [frame, ...boxes] = await Promise.all([
    scroller && boxOf(scroller),
    ...[...spots].map(async ([view, id]) => ({id, ...(await boxOf(view))})),
  ]);
  return nearestBox(point, frame ? visibleParts(boxes, frame) : boxes)?.id;
}

/**
 * Holds Draggables and DropSpots. A thing reaches a spot by being dragged
 * there, or by a tap on each; either way `onDrop(thingId, spotId)` is called.
 * The thing named by `offeredId` counts as held until another is taken up.
 * Given an `aimId`, one tap sends a thing straight to that spot.
 */
export default function DragArea({
  onDrop,
  offeredId = null,
  aimId,
  style = arrange.stack,
  children,
}) {
  const [chosenId, choose] = useState(null);
  const [isDragging, setIsDragging] = useState(false);
  const [overId, setOverId] = useState();
  const [spots] = useState(() => new Map());
  const finger = useRef();
  const scroller = useRef();
  const heldId = chosenId ?? offeredId;

  useEffect(() => {
    if (isDragging) {
      const timer = setInterval(
        () => spotAt(finger.current, spots, scroller.current).then(setOverId),
        LOOK_EVERY_MS,
      );
      return () => clearInterval(timer);
    }
  }, [isDragging, spots]);

  function carry(point) {
    finger.current = point;
  }

  function lift(thingId, point) {
    carry(point);
    choose(thingId);
    setOverId(undefined);
    setIsDragging(true);
  }

  function drop(thingId, spotId) {
    // A thing let go elsewhere stays held, ready for a tap on its spot.
    if (spotId !== undefined) {
      choose(null);
      onDrop(thingId, spotId);
    }
  }

  function hold(thingId) {
    choose(thingId);
    drop(thingId, aimId);
  }

  async function release(thingId, from, to) {
    setIsDragging(false);
    if (to && isWobble(from, to)) {
      hold(thingId);
    } else if (to) {
      drop(thingId, await spotAt(to, spots, scroller.current));
    }
  }

  const dragging = {
    heldId,
    overId: isDragging ? overId : undefined,
    isDragging,
    spots,
    finger,
    scroller,
    hold,
    lift,
    carry,
    release,
    drop,
  };
  return (
    <GestureHandlerRootView style={style}>
      <DragContext value={dragging}>{children}</DragContext>
    </GestureHandlerRootView>
  );
}
