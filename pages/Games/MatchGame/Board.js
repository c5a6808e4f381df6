import {View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {fitWindows, useRoom} from '../boards/windows/useRoom';
import WindowBoard from '../boards/windows/WindowBoard';
import {useCards} from './logic';
import MemoryCard from './MemoryCard';

const DEAL_EVERY_MS = 25;

export default function Board({round, onFinish}) {
  const {t} = useLanguage();
  const room = useRoom();
  const cards = useCards(round);
  const {done, total, correct} = cards;
  const {columns, width} = fitWindows(room, round.cards.length);
  const ending = {
    closing: t('games.match-game.closing'),
    title: cards.named?.title,
    onNext: () => onFinish({correct, total}),
  };
  return (
    <WindowBoard done={done} ending={ending} note={cards.note} total={total}>
      <View
        style={[
          arrange.wrappingRow,
          {gap: room.gap, width: columns * (width + room.gap)},
        ]}>
        {round.cards.map((card, index) => (
          <Settle delay={index * DEAL_EVERY_MS} key={card.id} scale={0.8}>
            <MemoryCard
              card={card}
              isFaceUp={cards.isFaceUp(card)}
              isFound={cards.isFound(card)}
              isHinted={cards.hinted === card}
              number={index + 1}
              onPress={() => cards.turn(card)}
              width={width}
            />
          </Settle>
        ))}
      </View>
    </WindowBoard>
  );
}
