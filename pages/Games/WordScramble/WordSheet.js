import {StyleSheet, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import Card from '../../../components/layout/Card';
import {useScreen} from '../../../components/layout/useScreen';
import Copy from '../../../components/text/Copy';
import {arrange} from '../../../styles/arrange';
import {space, target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import Gap from '../boards/Filling/Gap';
import {hueAt} from '../boards/LitPanes';
import Letter from './Letter';

const LEADING = 3;

function Spelling({places, filling, hue}) {
  const room = useScreen().columnWidth - 2 * space.s;
  const width = Math.min(60, Math.floor(room / places.length) - LEADING);
  const shape = {
    borderRadius: width / 5,
    height: Math.max(target.least, width),
    width,
  };
  return (
    <View style={styles.spelling}>
      {places.map((place, index) =>
        filling.cardAt(place) ? (
          <Settle
            key={place.id}
            scale={1.5}
            style={[
              arrange.centre,
              styles.glass,
              shape,
              {backgroundColor: palette[hue]},
            ]}>
            <Letter
              colour="white"
              size={Math.min(34, width * 0.72)}
              text={place.text}
            />
          </Settle>
        ) : (
          <Gap
            filling={filling}
            key={place.id}
            number={index + 1}
            place={place}
            style={shape}
          />
        ),
      )}
    </View>
  );
}

/** The clue over the word being spelt; then the word as it is written, with its meaning. */
export default function WordSheet({puzzle, filling, index}) {
  const isShort = useScreen().height < 700;
  const hue = hueAt(index);
  return (
    <Card
      colour="vellum"
      style={[arrange.centre, styles.sheet, isShort && styles.short]}>
      {!filling.isComplete && (
        <Copy
          centred
          role="heading"
          testID="scramble.clue"
          variant={isShort ? 'name' : 'title'}>
          {puzzle.clue}
        </Copy>
      )}
      <Spelling filling={filling} hue={hue} places={puzzle.places} />
      {filling.isComplete && (
        <Settle delay={200} scale={0.96} style={styles.meaning}>
          <Copy
            centred
            colour={hue}
            role="heading"
            testID="scramble.term"
            variant={isShort ? 'name' : 'title'}>
            {puzzle.term}
          </Copy>
          <Copy
            aria-live="polite"
            centred
            testID="scramble.meaning"
            variant={isShort ? 'note' : 'body'}>
            {puzzle.meaning}
          </Copy>
        </Settle>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: {flexGrow: 1, gap: space.xl},
  short: {gap: space.s, padding: space.m},
  spelling: {flexDirection: 'row', gap: LEADING},
  glass: {
    borderColor: palette.lead,
    borderWidth: 2,
    boxShadow: `inset 0px 10px 10px -6px ${palette.white}66`,
  },
  meaning: {alignSelf: 'stretch', gap: space.xs},
});
