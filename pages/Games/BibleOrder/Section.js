import {useState} from 'react';
import {useLanguage} from '../../../data/Store/hooks';
import {ARMFUL} from '../../../logic/games/bibleOrder';
import PlacingBoard from '../boards/placing/PlacingBoard';
import {useStage} from '../boards/placing/useStage';
import Book from './Book';
import Bookcase from './Bookcase';

export default function Section({puzzle: {section, places}, turn}) {
  const {t} = useLanguage();
  const {cardWidth} = useStage();
  const [isPeeking, setIsPeeking] = useState(false);
  const {placing} = turn;

  function hint() {
    const index = places.indexOf(placing.hinted);
    return index
      ? t('games.bible-order.hint', {
          number: index + 1,
          book: places[index - 1].text,
        })
      : t('games.bible-order.hintFirst');
  }

  function askForNext() {
    const before =
      places[places.findIndex(place => !placing.cardAt(place)) - 1];
    return before && t('games.bible-order.next', {book: before.text});
  }

  const words = {
    prompt: t('games.bible-order.prompt'),
    hint,
    praise: askForNext,
    closing: t(`games.bible-order.sections.${section}.about`),
  };
  return (
    <PlacingBoard
      handSize={ARMFUL}
      isOrdered
      peek={{isOn: isPeeking, onChange: setIsPeeking}}
      renderCard={card => <Book book={card} length={cardWidth} />}
      turn={turn}
      words={words}>
      <Bookcase isPeeking={isPeeking} placing={placing} section={section} />
    </PlacingBoard>
  );
}
