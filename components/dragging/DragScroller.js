import {useContext, useEffect, useRef} from 'react';
import {ScrollView, View} from 'react-native';
import {edgePull, scrollToShow} from '../../logic/dropping';
import {arrange} from '../../styles/arrange';
import {useStillness} from '../layout/useStillness';
import {DragContext} from './context';
import {boxOf} from './measure';

/** A finger only passing over the edge, on its way in, moves nothing. */
const DWELL_MS = 250;
const PIXELS_PER_MS = 0.6;

/**
 * Scrolls all of a DragArea's spots, by itself when a thing is carried to its
 * edge. The Draggables stay outside it. The spot `shownId` is brought into view.
 */
export default function DragScroller({shownId, ...scrollProps}) {
  const {isDragging, finger, scroller, spots} = useContext(DragContext);
  const isStill = useStillness();
  const list = useRef();
  const scrolled = useRef(0);

  useEffect(() => {
    if (!isDragging) {
      return;
    }
    let frame, before, calmAt;
    let request = requestAnimationFrame(function follow(now) {
      const pull = frame ? edgePull(finger.current, frame) : 0;
      if (!pull || !before) {
        calmAt = now;
      } else if (now - calmAt > DWELL_MS) {
        const y = scrolled.current + pull * PIXELS_PER_MS * (now - before);
        list.current?.scrollTo({y, animated: false});
      }
      before = now;
      request = requestAnimationFrame(follow);
    });
    boxOf(scroller.current).then(box => (frame = box));
    return () => cancelAnimationFrame(request);
  }, [isDragging, finger, scroller]);

  useEffect(() => {
    const [view] = [...spots].find(([, id]) => id === shownId) ?? [];
    if (view) {
      Promise.all([view, scroller.current].map(boxOf)).then(([box, frame]) =>
        list.current?.scrollTo({
          y: scrolled.current + scrollToShow(box, frame),
          animated: !isStill,
        }),
      );
    }
  }, [shownId, isStill, scroller, spots]);

  return (
    <View collapsable={false} ref={scroller} style={arrange.fill}>
      <ScrollView
        onScroll={({nativeEvent}) => {
          scrolled.current = nativeEvent.contentOffset.y;
        }}
        ref={list}
        scrollEventThrottle={1}
        tabIndex={0}
        {...scrollProps}
      />
    </View>
  );
}
