import {CardStyleInterpolators} from '@react-navigation/stack';
import {arrange} from '../styles/arrange';

/** The navigator's own slide moves the page beneath too, and renders a new page twice before its first frame. */
function slideOver({current, layouts}) {
  const translateX = current.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [layouts.screen.width, 0],
  });
  return {cardStyle: {transform: [{translateX}]}};
}

function pageOptions(cardStyleInterpolator, duration) {
  const timing = {animation: 'timing', config: {duration}};
  return {
    cardOverlayEnabled: false,
    cardStyle: arrange.fill,
    cardStyleInterpolator,
    // An edge swipe would compete with page turns and drags.
    gestureEnabled: false,
    headerShown: false,
    transitionSpec: {open: timing, close: timing},
  };
}

export const SLIDING = pageOptions(slideOver, 260);
export const FADING = pageOptions(
  CardStyleInterpolators.forFadeFromCenter,
  150,
);
