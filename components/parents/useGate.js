import {useState} from 'react';
import {useServices} from '../../data/services';
import {gateQuestion} from '../../logic/gate';

/** The question to ask, and a function that moves on to a fresh one. */
export function useGate(purpose) {
  const {random} = useServices();
  const [asked, setAsked] = useState(() => [gateQuestion(purpose, random)]);
  return [
    asked.at(-1),
    () => setAsked([...asked, gateQuestion(purpose, random, asked)]),
  ];
}
