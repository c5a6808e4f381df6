import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Tappable from '../../components/buttons/Tappable';
import Rosette from '../../components/saints/Rosette';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useSaved, useTally} from '../../data/Store/hooks';
import {space} from '../../styles/measures';
import Lamp from './Lamp';

export const BADGE_WIDTH = 80;

export function StreakBadge({isRoomy}) {
  const {t} = useLanguage();
  const {current, best} = useSaved('streak');
  const days = t('today.days', {count: current});
  const bestDays = t('today.best', {count: best});
  return (
    <View
      accessible
      aria-label={t('today.inARow', {days, best: bestDays})}
      role="group"
      style={[styles.badge, isRoomy && styles.roomy]}>
      <Lamp />
      <Copy centred testID="today.streak" variant="smallLabel">
        {days}
      </Copy>
      <Copy centred colour="slate" testID="today.bestStreak" variant="caption">
        {bestDays}
      </Copy>
    </View>
  );
}

export function StarsBadge({isRoomy}) {
  const {t} = useLanguage();
  const navigation = useNavigation();
  const [count, total] = [useTally('stars'), library.ids.saints.length];
  return (
    <Tappable
      label={`${t('rose.title')}. ${t('saints.starsOf', {count, total})}`}
      onPress={() => navigation.navigate('RoseWindow')}
      style={[styles.badge, isRoomy && styles.roomy]}
      testID="today.rose">
      <Rosette size={66} />
      <Copy
        centred
        testID="today.stars"
        variant="smallLabel">{`${count}/${total}`}</Copy>
      <Copy centred colour="slate" variant="caption">
        {t('today.stars')}
      </Copy>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  badge: {alignItems: 'center', paddingBottom: space.s, width: BADGE_WIDTH},
  roomy: {width: '50%'},
});
