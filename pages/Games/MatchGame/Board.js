import {View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import {useLanguage} from '../../../data/Store/hooks';
import {inRowsOf} from '../../../logic/lists';
import {arrange} from '../../../styles/arrange';
import {fitWindows, useRoom} from '../boards/windows/useRoom';
import WindowBoard from '../boards/windows/WindowBoard';
import {useCards} from './logic';
import MemoryCard from './MemoryCard';

const ROW_EVERY_MS = 90;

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
  const renderCard = (card, index) => (
    <MemoryCard
      card={card}
      isFaceUp={cards.isFaceUp(card)}
      isFound={cards.isFound(card)}
      isHinted={cards.hinted === card}
      key={card.id}
      number={index + 1}
      onTurn={cards.turn}
      width={width}
    />
  );
  return (
    <WindowBoard done={done} ending={ending} note={cards.note} total={total}>
      <View style={[arrange.centredStack, {gap: room.gap}]}>
        {inRowsOf(columns, round.cards.map(renderCard)).map((row, index) => (
          <Settle
            delay={index * ROW_EVERY_MS}
            key={index}
            scale={0.9}
            style={[arrange.row, {gap: room.gap}]}>
            {row}
          </Settle>
        ))}
      </View>
    </WindowBoard>
  );
}
