import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useScreen} from '../../../components/layout/useScreen';
import {hangGarlands} from '../../../logic/walk/garlands';
import {widths} from '../../../styles/measures';
import {useChapters} from '../logic';

/** The map's layout for this screen, and `scrolling` props that keep the lamp in view. */
export function useGarlands(placeId) {
  const screen = useScreen();
  const width = Math.min(screen.width, screen.isWide ? 560 : widths.column);
  const measures = {
    width,
    beadSize: Math.max(
      50,
      Math.floor(Math.min(72, width / 7.4, screen.height / 14.5)),
    ),
    headingHeight: screen.hasLargeText ? 84 : 44,
  };
  const map = hangGarlands(useChapters(), measures);

  const scroller = useRef();
  const lamp = map.beads.find(({step}) => step.id === placeId);
  const y = Math.max(0, lamp.y - screen.height * 0.45);
  const showLamp = useCallback(() => {
    scroller.current?.scrollTo({y, animated: false});
  }, [y]);
  useFocusEffect(showLamp);

  return {
    map: {...map, ...measures},
    scrolling: {ref: scroller, onContentSizeChange: showLamp},
  };
}
