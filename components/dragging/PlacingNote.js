import {useLanguage} from '../../data/Store/hooks';
import LampNote from '../text/LampNote';

function wordsFor({placing, prompt, hint, praise, closing}, t) {
  const {isComplete, missed, lastFilled} = placing;
  if (isComplete) {
    return {text: closing};
  }
  if (missed) {
    const text = hint?.(missed) ?? t('placing.hint');
    return {lead: t('question.goodTry'), text};
  }
  return {text: (lastFilled && praise?.(lastFilled)) ?? prompt};
}

/**
 * The lamp gives the `prompt`, then `hint(card)` after a miss or `praise(place)`
 * after a right drop, both optional, and at the end the `closing` line.
 */
export default function PlacingNote(props) {
  const {t} = useLanguage();
  return <LampNote testID="placing.note" {...wordsFor(props, t)} />;
}
