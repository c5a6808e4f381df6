import {StyleSheet, View} from 'react-native';
import {useScreen} from '../../../components/layout/useScreen';
import Copy from '../../../components/text/Copy';
import {space} from '../../../styles/measures';
import Tile from '../boards/Filling/Tile';

export default function WordTray({puzzle: {cards}, filling}) {
  const {height, columnWidth} = useScreen();
  const isShort = height < 700;
  const isInThrees =
    cards.length === 3 ||
    (cards.length === 6 && (isShort || columnWidth > 560));
  const frame = [
    styles.frame,
    isInThrees ? styles.third : styles.half,
    !isShort && styles.tall,
  ];
  return (
    <View style={styles.tray}>
      {cards.map(card => (
        <Tile card={card} filling={filling} frameStyle={frame} key={card.id}>
          <Copy
            centred
            selectable={false}
            style={styles.word}
            variant={isShort ? 'smallLabel' : 'name'}>
            {card.text}
          </Copy>
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    margin: -space.xs,
  },
  // A long word widens its tile instead of breaking.
  frame: {flexGrow: 1, maxWidth: '100%'},
  third: {minWidth: '26%'},
  half: {minWidth: '49.9%'},
  tall: {minHeight: 64},
  word: {paddingHorizontal: space.s},
});
