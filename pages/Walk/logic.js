import {useNavigation} from '@react-navigation/native';
import {
  startTransition,
  useCallback,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import {library} from '../../data/Library';
import {useActions, useSaved} from '../../data/Store/hooks';
import {unique} from '../../logic/lists';
import {chaptersOf, stepOfResponse} from '../../logic/walk/chapters';

export const useChapters = () =>
  chaptersOf(library.all('eucharist'), useSaved('walk').walked);

/**
 * A step has two leaves: one to read, then the child's turn. Both, and every
 * step, are shown by the same page, so that walking on never grows the stack.
 */
export function useWalkStep(firstId) {
  const navigation = useNavigation();
  const {openWalkStep, finishWalkStep, hushMedals} = useActions();
  const steps = library.all('eucharist');
  const [leaf, setLeaf] = useState(2 * library.ids.eucharist.indexOf(firstId));
  const step = steps[Math.floor(leaf / 2)];
  const isHandsOn = leaf % 2 === 1;

  useEffect(() => {
    openWalkStep(step.id);
  }, [openWalkStep, step.id]);

  // Before the step is drawn, so that no medal notice is glimpsed on it.
  useLayoutEffect(() => {
    if (step.isQuiet) {
      hushMedals(true);
      return () => hushMedals(false);
    }
  }, [hushMedals, step.isQuiet]);

  const finish = useCallback(
    () => finishWalkStep(step.id),
    [finishWalkStep, step.id],
  );

  function goOn() {
    if (isHandsOn) {
      finish();
    }
    if (leaf + 1 < 2 * steps.length) {
      // As a transition, an activity is painted before its gestures are attached.
      startTransition(() => setLeaf(leaf + 1));
    } else {
      navigation.replace('WalkEnd');
    }
  }

  return {
    step,
    chapter: chaptersOf(steps).find(({id}) => id === step.chapter),
    leaf,
    isHandsOn,
    finish,
    goOn,
    goBack: leaf ? () => setLeaf(leaf - 1) : undefined,
  };
}

/** The responses in the order of Mass. Each begins face down. */
export function useRehearsal() {
  const navigation = useNavigation();
  const [{index, isTurned}, setCard] = useState({index: 0});
  const ids = library.ids.responses;
  const steps = ids.map(id => stepOfResponse(library.all('eucharist'), id));
  const isLast = index === ids.length - 1;
  return {
    id: ids[index],
    number: index + 1,
    step: steps[index],
    steps: unique(steps),
    isTurned,
    isLast,
    turn: () => setCard({index, isTurned: true}),
    goOn: isLast ? navigation.goBack : () => setCard({index: index + 1}),
    goBack: index ? () => setCard({index: index - 1}) : undefined,
  };
}
