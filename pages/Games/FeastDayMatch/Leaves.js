import {useState} from 'react';
import Matching from '../../../components/dragging/Matching';
import {useLanguage} from '../../../data/Store/hooks';
import PlacingBoard from '../boards/placing/PlacingBoard';
import {fitPictures, useStage} from '../boards/placing/useStage';
import Leaf from './Leaf';
import SaintCard from './SaintCard';

export default function Leaves({puzzle, turn}) {
  const {t, formatFeast} = useLanguage();
  const stage = useStage();
  const [isPeeking, setIsPeeking] = useState(false);
  const {columns, pictureWidth} = fitPictures(stage, {
    count: puzzle.places.length,
    leastWidth: 98,
    extraHeight: 104,
  });
  const width = Math.max(stage.hasLargeText ? 88 : 48, pictureWidth * 0.9);
  const dated =
    key =>
    ({text, feast}) =>
      t(`games.feast-day-match.${key}`, {name: text, date: formatFeast(feast)});
  const words = {
    prompt: t('games.feast-day-match.prompt'),
    hint: dated('hint'),
    praise: dated('placed'),
    closing: t('games.feast-day-match.closing'),
  };
  return (
    <PlacingBoard
      handSize={stage.wordyCards}
      peek={{isOn: isPeeking, onChange: setIsPeeking}}
      renderCard={card => <SaintCard card={card} showsDate={isPeeking} />}
      turn={turn}
      words={words}>
      <Matching
        columns={columns}
        labelOf={({place}) => formatFeast(place.feast)}
        placing={turn.placing}
        renderPlace={cell => <Leaf pictureWidth={width} {...cell} />}
      />
    </PlacingBoard>
  );
}
