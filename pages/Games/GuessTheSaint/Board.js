import {useState} from 'react';
import {scoreOf} from '../../../logic/questions';
import Gallery from './Gallery';
import Riddle from './Riddle';

export default function Board({round: {riddles}, onFinish}) {
  const [results, setResults] = useState([]);
  const index = results.length;
  return index < riddles.length ? (
    <Riddle
      index={index}
      key={index}
      onNext={isRight => setResults([...results, isRight])}
      riddle={riddles[index]}
      total={riddles.length}
    />
  ) : (
    <Gallery
      onContinue={() => onFinish(scoreOf(results))}
      results={results}
      riddles={riddles}
    />
  );
}
