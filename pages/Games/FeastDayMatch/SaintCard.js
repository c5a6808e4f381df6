import {StyleSheet, View} from 'react-native';
import Picture from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import {useStage} from '../boards/placing/useStage';

export default function SaintCard({card, showsDate}) {
  const {formatFeast} = useLanguage();
  const {cardWidth, wordyCards, isShort, hasLargeText} = useStage();
  const isRoomy = !hasLargeText && (wordyCards === 1 || cardWidth > 240);
  const variant = isRoomy ? 'smallLabel' : 'tag';
  return (
    <View style={[arrange.tightRow, styles.card]}>
      <Picture imageKey={card.imageKey} thumbnail width={isShort ? 40 : 54} />
      <View style={arrange.fill}>
        <Copy variant={variant}>{card.text}</Copy>
        {showsDate && (
          <Copy
            colour="ruby"
            testID={`feast.date.${card.id}`}
            variant={variant}>
            {formatFeast(card.feast)}
          </Copy>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1, padding: space.xs}});
