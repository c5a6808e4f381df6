import {View} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {target} from '../../styles/measures';
import ForwardButton from '../buttons/ForwardButton';
import RoundButton from '../buttons/RoundButton';
import Copy from '../text/Copy';
import Lozenges from './Lozenges';

const ROOM_FOR_WORDS = 360;

/**
 * Back, the place, and Next. Without `onPrevious`, Back rests. `finishText`
 * turns Next into the gold button that ends the reading.
 */
export default function PagerBar({
  count,
  current,
  colour,
  caption,
  onPrevious,
  onNext,
  finishText,
  testID,
}) {
  const {t} = useLanguage();
  return (
    <View style={arrange.tightRow}>
      <RoundButton
        disabled={!onPrevious}
        icon="chevron-left"
        label={t('common.previous')}
        onPress={onPrevious}
        size={target.main}
        testID={`${testID}.previous`}
        tone="inset"
      />
      <View style={arrange.fill}>
        <Lozenges colour={colour} count={count} current={current} />
        <Copy
          aria-live="polite"
          centred
          colour="slate"
          testID={`${testID}.place`}
          variant="tag">
          {caption ?? t('common.page', {number: current + 1, total: count})}
        </Copy>
      </View>
      <ForwardButton
        onPress={onNext}
        roomForWords={ROOM_FOR_WORDS}
        testID={`${testID}.next`}
        text={finishText ?? t('common.next')}
        tone={finishText ? 'gold' : 'teal'}
      />
    </View>
  );
}
