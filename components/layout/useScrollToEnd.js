import {useRef} from 'react';

/** Props for a Column that brings its foot into view when it grows while `isWanted`. */
export function useScrollToEnd(isWanted) {
  const ref = useRef();
  return {
    ref,
    onContentSizeChange: () =>
      isWanted && ref.current?.scrollToEnd({animated: false}),
  };
}
