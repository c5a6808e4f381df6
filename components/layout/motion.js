import {Animated, Easing, Platform} from 'react-native';

/** A timed move of an Animated value, off the JavaScript thread on phones. */
export const glide = (value, toValue, duration) =>
  Animated.timing(value, {
    toValue,
    duration,
    // The default curve is solved by iteration for every frame.
    easing: Easing.inOut(Easing.quad),
    isInteraction: false,
    useNativeDriver: Platform.OS !== 'web',
  });
