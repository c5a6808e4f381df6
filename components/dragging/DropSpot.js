import {useCallback, useContext, useRef} from 'react';
import Tappable from '../buttons/Tappable';
import {DragContext} from './context';

/**
 * A place for a Draggable; several may share an id. `readyStyle` is added while
 * a thing is held and `overStyle` while it hovers here. A `disabled` spot takes nothing.
 */
export default function DropSpot({id, style, readyStyle, overStyle, ...rest}) {
  const {heldId, overId, spots, drop} = useContext(DragContext);
  const registered = useRef();
  const register = useCallback(
    view => {
      spots.delete(registered.current);
      registered.current = view;
      if (view && !rest.disabled) {
        spots.set(view, id);
      }
    },
    [id, spots, rest.disabled],
  );
  const isReady = heldId !== null && !rest.disabled;
  return (
    <Tappable
      onPress={() => isReady && drop(heldId, id)}
      ref={register}
      style={[style, isReady && readyStyle, overId === id && overStyle]}
      {...rest}
    />
  );
}
