import {Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import {useScreen} from '../../../components/layout/useScreen';
import Drawing from '../../../components/pictures/Drawing';
import Copy from '../../../components/text/Copy';
import {library} from '../../../data/Library';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {radius, space, target} from '../../../styles/measures';
import Gap from '../boards/Filling/Gap';
import Parchment from './Parchment';

function GappedVerse({puzzle: {pieces, places}, filling, variant, isShort}) {
  const {hasLargeText} = useScreen();
  const words = (text, key) =>
    text !== '' && (
      <Copy key={key} style={!isShort && styles.spaced} variant={variant}>
        {text}
      </Copy>
    );
  return (
    <View style={[styles.lines, hasLargeText && styles.largeLines]}>
      {pieces.map(({before, place, after}, index) =>
        place ? (
          <View key={index} style={styles.piece}>
            {words(before)}
            {filling.cardAt(place) ? (
              <Settle scale={1.4}>
                <Copy colour="emerald" variant={variant}>
                  {place.text}
                </Copy>
              </Settle>
            ) : (
              <Gap
                filling={filling}
                number={places.indexOf(place) + 1}
                place={place}
                style={styles.gap}
              />
            )}
            {words(after)}
          </View>
        ) : (
          words(before, index)
        ),
      )}
    </View>
  );
}

function WholeVerse({puzzle, variant}) {
  const {t, locale} = useLanguage();
  return (
    <Settle scale={0.96} style={[arrange.centredStack, styles.whole]}>
      <Copy aria-live="polite" centred testID="verse.whole" variant={variant}>
        {puzzle.pieces.map(({before, place, after}, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            {before}
            {place && (
              <Copy colour="emerald" variant={variant}>
                {place.text}
              </Copy>
            )}
            {after}
          </Fragment>
        ))}
      </Copy>
      <Drawing height={16} name="divider" width={160} />
      <Copy centred colour="slate" testID="verse.reference" variant="note">
        {t('common.retold', {reference: library.cite(puzzle.ref, locale)})}
      </Copy>
    </Settle>
  );
}

export default function VerseSheet({puzzle, filling}) {
  const {height, columnWidth} = useScreen();
  const isShort = height < 700;
  const roomyVariant =
    columnWidth > 560 || filling.isComplete ? 'title' : 'head';
  const Verse = filling.isComplete ? WholeVerse : GappedVerse;
  return (
    <Parchment>
      <Verse
        filling={filling}

        isShort={isShort}
        puzzle={puzzle}
        variant={isShort ? 'name' : roomyVariant}
      />
    </Parchment>
  );
}

const styles = StyleSheet.create({
  lines: {
    alignItems: 'center',
    alignSelf: 'stretch',
    columnGap: 6,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
  largeLines: {columnGap: space.m},
  piece: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: target.least + 2,
  },
  gap: {
    borderRadius: radius.inset,
    height: target.least,
    marginHorizontal: 2,
    width: 84,
  },
  spaced: {paddingVertical: space.s},
  whole: {alignSelf: 'stretch', padding: space.xs},
});
