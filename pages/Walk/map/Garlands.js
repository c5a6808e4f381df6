import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useSaved} from '../../../data/Store/hooks';
import {space} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import Bead from './Bead';
import ChapterHeading from './ChapterHeading';

function Cord({beads, colour, pearls}) {
  const d = beads.map(({cord}) => cord).join('');
  return (
    d !== '' && (
      <>
        <Path d={d} stroke={palette[colour]} strokeWidth={13} />
        <Path
          d={d}
          stroke={palette[pearls]}
          strokeDasharray="0.1 10"
          strokeLinecap="round"
          strokeWidth={4}
        />
      </>
    )
  );
}

/** The map itself, as `hangGarlands` lays it out. The cord is golden after each step walked. */
export default function Garlands({
  headings,
  beads,
  width,
  height,
  beadSize,
  headingHeight,
  placeId,
  onOpen,
}) {
  const {walked} = useSaved('walk');
  return (
    <View style={{width, height}}>
      <Svg aria-hidden fill="none" height={height} width={width}>
        <Cord beads={beads} colour="pine" pearls="ledge" />
        <Cord
          beads={beads.filter(({step}) => step.id in walked)}
          colour="amber"
          pearls="vellum"
        />
      </Svg>
      {headings.map(({chapter, top}) => (
        <Fragment key={chapter.id}>
          <ChapterHeading
            chapter={chapter}
            style={[styles.heading, {top, height: headingHeight}]}
          />
          {beads
            .filter(({step}) => step.chapter === chapter.id)
            .map(bead => (
              <Bead
                {...bead}
                isHere={bead.step.id === placeId}
                isWalked={bead.step.id in walked}
                key={bead.step.id}
                onOpen={onOpen}
                size={beadSize}
              />
            ))}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    justifyContent: 'center',
    left: space.xxl,
    position: 'absolute',
    right: space.xxl,
  },
});
