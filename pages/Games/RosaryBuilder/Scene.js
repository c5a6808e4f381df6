import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import Place from '../../../components/dragging/Place';
import Settle from '../../../components/dragging/Settle';
import Drawing from '../../../components/pictures/Drawing';
import Picture from '../../../components/pictures/Picture';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {radius, target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {useStage} from '../boards/placing/useStage';
import Bead from './Bead';
import {SCENE} from './layouts';

/** The ten beads of a decade light one after another. */
const RIPPLE_MS = 110;
/** Any smaller, and neighbouring beads would share a fingertip. */
const LEAST_SCALE = 0.92;
const TITLE_HEIGHT = 48;

function MysteryWindow({imageKey, width, isLit, number}) {
  const picture = <Picture imageKey={imageKey} width={width} />;
  return (
    <>
      <View style={[arrange.backdrop, styles.unlit]}>{picture}</View>
      {isLit ? (
        <Settle scale={1}>{picture}</Settle>
      ) : (
        <Bead number={number} size={width / 3} />
      )}
    </>
  );
}

/** A stretch of the rosary, seen close, with a Place on each bead. */
export default function Scene({layout, placing, imageKey}) {
  const {t} = useLanguage();
  const stage = useStage();
  const scale = Math.min(
    stage.width / SCENE.width,
    Math.max(LEAST_SCALE, (stage.height - TITLE_HEIGHT) / SCENE.height),
  );
  const size = {width: SCENE.width * scale, height: SCENE.height * scale};

  function frameOf([x, y, across, down = across], least = 0) {
    const [width, height] = [across, down].map(n => Math.max(least, n * scale));
    return [
      styles.spot,
      {left: x * scale - width / 2, top: y * scale - height / 2, width, height},
    ];
  }

  function renderPlace(place, index) {
    const card = placing.cardAt(place);
    const number = index + 1;
    const isWindow = place.part === 'window';
    return layout.places[place.id].map((spot, i) => (
      <Place
        isEcho={i > 0}
        key={`${place.id}.${i}`}
        label={t(`games.rosary-builder.parts.${place.part}`, {number})}
        place={place}
        placing={placing}
        style={[
          arrange.centre,
          frameOf(spot, target.least),
          !isWindow && styles.round,
        ]}>
        {isWindow ? (
          <MysteryWindow
            imageKey={imageKey}
            isLit={Boolean(card)}
            number={number}
            width={spot[2] * scale}
          />
        ) : (
          <Bead
            delay={i * RIPPLE_MS}
            emblem={card?.emblem}
            number={i ? undefined : number}
            part={place.part}
            size={spot[2] * scale}
          />
        )}
      </Place>
    ));
  }

  return (
    <View style={size}>
      <Svg aria-hidden viewBox={`0 0 ${SCENE.width} ${SCENE.height}`} {...size}>
        <Path
          d={layout.chain}
          fill="none"
          stroke={palette.amber}
          strokeWidth={1.6}
        />
        <Path
          d={layout.chain}
          fill="none"
          stroke={palette.glow}
          strokeDasharray="1.5 6"
          strokeLinecap="round"
          strokeWidth={4.5}
        />
      </Svg>
      {Object.entries(layout.resting).flatMap(([name, spots]) =>
        spots.map(spot => (
          <Drawing key={spot.join()} name={name} style={frameOf(spot)} />
        )),
      )}
      {placing.places.flatMap(renderPlace)}
    </View>
  );
}

const styles = StyleSheet.create({
  spot: {position: 'absolute'},
  round: {borderRadius: radius.round},
  unlit: {opacity: 0.3},
});
