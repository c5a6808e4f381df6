import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Bitmap from '../../../components/pictures/Bitmap';
import {PICTURE_RATIO} from '../../../components/pictures/Picture';
import {
  CANVAS_WIDTH,
  mirrored,
  spotAt,
} from '../../../logic/games/spotTheDifference';
import {target} from '../../../styles/measures';
import Backlight from '../boards/Backlight';
import {FoundRing, HintRing} from './Rings';
import Ripple from './Ripple';

/** One window of the pair. Either takes a tap, and both ring what has been found. */
export default function SearchedWindow({
  source,
  width,
  isMirrored,
  spotting,
  ...rest
}) {
  const {pair, foundIds, hintedId, isComplete, hint, tap} = spotting;
  const [miss, setMiss] = useState();
  const touched = useRef();
  const scale = width / CANVAS_WIDTH;
  const spots = isMirrored ? pair.spots.map(mirrored) : pair.spots;
  const hinted = spots.find(({id}) => id === hintedId);

  function touch({nativeEvent: {locationX: x, locationY: y} = {}}) {
    touched.current = x === undefined ? undefined : {x, y};
  }

  function press() {
    const point = touched.current;
    touched.current = undefined;
    // A keyboard or a screen reader cannot point, so it is given a ring to press.
    if (!point) {
      return hint();
    }
    const onCanvas = {x: point.x / scale, y: point.y / scale};
    const spot = spotAt(onCanvas, spots, target.least / scale);
    setMiss(spot ? undefined : point);
    tap(spot?.id);
  }

  return (
    <View>
      {isComplete && <Backlight width={width} />}
      <Bitmap
        height={width * PICTURE_RATIO}
        source={source}
        style={isMirrored && styles.mirrored}
        width={width}
      />
      <Tappable
        disabled={isComplete}
        onPress={press}
        onPressIn={touch}
        style={StyleSheet.absoluteFill}
        {...rest}
      />
      {miss && <Ripple point={miss} />}
      {spots
        .filter(({id}) => foundIds.includes(id))
        .map(spot => (
          <FoundRing key={spot.id} scale={scale} spot={spot} />
        ))}
      {hinted && (
        <HintRing onPress={() => tap(hintedId)} scale={scale} spot={hinted} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({mirrored: {transform: [{scaleX: -1}]}});
