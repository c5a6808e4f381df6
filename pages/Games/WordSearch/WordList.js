import {ScrollView, StyleSheet, View} from 'react-native';
import Card from '../../../components/layout/Card';
import {useScreen} from '../../../components/layout/useScreen';
import Emblem from '../../../components/pictures/Emblem';
import Icon from '../../../components/pictures/Icon';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {radius, space, target} from '../../../styles/measures';

function WordChip({word, hunt, style}) {
  const {t} = useLanguage();
  const {id, term, letters, emblem, hue, isFound} = word;
  const {columnWidth} = useScreen();
  const isLarge = columnWidth > 560 || hunt.words.length <= 4;
  const hiddenColour = hunt.hinted === word ? 'glow' : 'linen';
  return (
    <Card
      colour={isFound ? hue : hiddenColour}
      label={t(`games.word-search.${isFound ? 'found' : 'hintFor'}`, {term})}
      onPress={() => hunt.show(word)}
      style={[arrange.centre, styles.chip, style]}
      testID={`search.${isFound ? 'found' : 'word'}.${id}`}>
      {isFound ? (
        <Icon colour="white" name="check" size={isLarge ? 32 : 24} />
      ) : (
        <Emblem name={emblem} size={isLarge ? 32 : 24} />
      )}
      <Copy
        colour={isFound ? 'white' : 'lead'}
        variant={isLarge ? 'label' : 'tag'}>
        {letters}
      </Copy>
    </Card>
  );
}

/** The words to find. Where room is short they slide in one strip, the hidden ones first. */
export default function WordList({hunt, isStrip}) {
  const {gutter, isWide} = useScreen();
  const isInPairs = !isStrip && (isWide || hunt.words.length <= 4);
  const chips = words =>
    words.map(word => (
      <WordChip
        hunt={hunt}
        key={word.id}
        style={isInPairs && styles.half}
        word={word}
      />
    ));
  if (!isStrip) {
    return <View style={styles.list}>{chips(hunt.words)}</View>;
  }
  return (
    <ScrollView
      contentContainerStyle={[styles.strip, {paddingHorizontal: gutter}]}
      horizontal
      key={hunt.found.length}
      persistentScrollbar
      style={[styles.slider, {marginHorizontal: -gutter}]}>
      {chips([...hunt.words.filter(word => !word.isFound), ...hunt.found])}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  half: {minWidth: '48%'},
  slider: {flexGrow: 0, marginVertical: -space.s},
  strip: {gap: 6, paddingVertical: space.s},
  chip: {
    borderRadius: radius.round,
    flexDirection: 'row',
    flexGrow: 1,
    gap: space.xs,
    minHeight: target.least,
    paddingHorizontal: space.s,
    paddingVertical: 0,
  },
});
