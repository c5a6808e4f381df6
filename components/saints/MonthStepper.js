import {View} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import {feastOf, stepMonth} from '../../logic/feastDays';
import {capitalise} from '../../logic/localization';
import {arrange} from '../../styles/arrange';
import RoundButton from '../buttons/RoundButton';
import {useHasLargeText} from '../layout/useScreen';
import Copy from '../text/Copy';
import {useMonthTallies} from './useMonthTallies';

export default function MonthStepper({month, onChange, testID}) {
  const {t, formatFeast} = useLanguage();
  const {done, total} = useMonthTallies()[month - 1];
  const arrow = (name, icon, steps) => (
    <RoundButton
      icon={icon}
      label={t(`saints.${name}Month`)}
      onPress={() => onChange(stepMonth(month, steps))}
      testID={`${testID}.${name}`}
      tone="inset"
    />
  );
  return (
    <View style={arrange.tightRow}>
      {arrow('previous', 'chevron-left', -1)}
      <View aria-live="polite" style={arrange.fill}>
        <Copy
          centred

          testID={`${testID}.name`}
          variant={useHasLargeText() ? 'tag' : 'head'}>
          {capitalise(formatFeast(feastOf({month, day: 1}), 'month'))}
        </Copy>
        <Copy centred colour="slate" variant="caption">
          {t('saints.starsOf', {count: done, total})}
        </Copy>
      </View>
      {arrow('next', 'chevron-right', 1)}
    </View>
  );
}
