import {StyleSheet, View} from 'react-native';
import {useScreen} from '../../../components/layout/useScreen';
import Tile from '../boards/Filling/Tile';
import Letter from './Letter';

export default function LetterTray({puzzle: {cards}, filling}) {
  const {columnWidth, height} = useScreen();
  const columns = cards.length > 5 ? Math.ceil(cards.length / 2) : cards.length;
  const size = Math.floor(
    Math.min(height < 700 ? 58 : 84, columnWidth / columns),
  );
  return (
    <View style={[styles.tray, {width: columns * size + 1}]}>
      {cards.map(card => (
        <Tile
          card={card}
          filling={filling}
          frameStyle={{height: size, width: size}}
          key={card.id}>
          <Letter size={size * 0.5} text={card.text} />
        </Tile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
});
