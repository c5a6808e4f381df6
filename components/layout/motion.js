import {Animated, Platform} from 'react-native';

/** A timed move of an Animated value, off the JavaScript thread on phones. */
export const glide = (value, toValue, duration) =>
  Animated.timing(value, {
    toValue,
    duration,
    isInteraction: false,
    useNativeDriver: Platform.OS !== 'web',
  });
