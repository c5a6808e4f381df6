import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {nearestBox} from '../../logic/dropping';
import {arrange} from '../../styles/arrange';
import {DragContext} from './context';

const boxOf = ([id, view]) =>
  new Promise(resolve =>
    view.measureInWindow((x, y, width, height) =>
      resolve({id, x, y, width, height}),
    ),
  );

/**
 * Holds Draggables and DropSpots. A thing reaches a spot by being dragged
 * there, or by a tap on each; either way `onDrop(thingId, spotId)` is called.
 */
export default function DragArea({onDrop, style = arrange.stack, children}) {
  const [heldId, hold] = useState(null);
  const [spots] = useState(() => new Map());

  function drop(thingId, spotId) {
    // A thing let go elsewhere stays held, so a wobbly tap still selects it.
    if (spotId !== undefined) {
      hold(null);
      onDrop(thingId, spotId);
    }
  }

  // Spots are measured at the drop, so scrolling never leaves them out of date.
  async function release(thingId, point) {
    drop(
      thingId,
      nearestBox(point, await Promise.all([...spots].map(boxOf)))?.id,
    );
  }

  return (
    <GestureHandlerRootView style={style}>
      <DragContext value={{heldId, hold, spots, drop, release}}>
        {children}
      </DragContext>
    </GestureHandlerRootView>
  );
}
