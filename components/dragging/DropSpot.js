import {useCallback, useContext} from 'react';
import Tappable from '../buttons/Tappable';
import {DragContext} from './context';

/** A place for a Draggable. `readyStyle` is added while one is held. */
export default function DropSpot({id, style, readyStyle, ...rest}) {
  const {heldId, spots, drop} = useContext(DragContext);
  const register = useCallback(
    view => {
      if (view) {
        spots.set(id, view);
      } else {
        spots.delete(id);
      }
    },
    [id, spots],
  );
  const isReady = heldId !== null;
  return (
    <Tappable
      onPress={() => isReady && drop(heldId, id)}
      ref={register}
      style={[style, isReady && readyStyle]}
      {...rest}
    />
  );
}
