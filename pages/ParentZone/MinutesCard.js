import {StyleSheet, View} from 'react-native';
import Card from '../../components/layout/Card';
import ProgressBar from '../../components/layout/ProgressBar';
import Copy from '../../components/text/Copy';
import {useLanguage, useSaved, useToday} from '../../data/Store/hooks';
import {minutesAllowed, minutesUsed} from '../../logic/screenTime';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';

export default function MinutesCard() {
  const {t} = useLanguage();
  const [usage, today] = [useSaved('usage'), useToday()];
  const {dailyLimitMin} = useSaved('settings');
  const used = minutesUsed(usage, today);
  const allowed = minutesAllowed(usage, today, dailyLimitMin);
  return (
    <Card style={arrange.stack}>
      <View style={styles.figures}>
        <Copy testID="parent.minutesUsed" variant="title">
          {t('parent.minutes.limit', {minutes: used})}
        </Copy>
        <Copy colour="slate" style={styles.middle} variant="note">
          {t('parent.usedToday')}
        </Copy>
        {dailyLimitMin && (
          <Copy colour="pine" variant="tag">
            {t('parent.left', {minutes: Math.max(0, allowed - used)})}
          </Copy>
        )}
      </View>
      {dailyLimitMin && <ProgressBar done={used} total={allowed} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    alignItems: 'baseline',
    columnGap: space.s,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  middle: {flexGrow: 1},
});
