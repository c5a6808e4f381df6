import {StyleSheet, View} from 'react-native';
import Card from '../../components/layout/Card';
import ProgressBar from '../../components/layout/ProgressBar';
import Icon from '../../components/pictures/Icon';
import Medal from '../../components/pictures/Medal';
import Copy from '../../components/text/Copy';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import {useMedal} from './logic';

export default function MedalCard({medal}) {
  const {t, locale} = useLanguage();
  const {isEarned, done, criterion} = useMedal(medal);
  const total = medal.threshold;
  const state = isEarned
    ? t('medals.earned')
    : t('common.outOf', {done, total});
  return (
    <Card
      accessible
      aria-label={[medal.name[locale], criterion, state].join('. ')}
      colour={isEarned ? 'linen' : 'mist'}
      role="group"
      style={styles.card}
      testID={`medal.${medal.id}.${isEarned ? 'earned' : 'locked'}`}>
      <Medal isEarned={isEarned} medal={medal} size={80} />
      <Copy centred variant="tag">
        {medal.name[locale]}
      </Copy>
      <Copy centred colour="slate" style={styles.criterion} variant="caption">
        {criterion}
      </Copy>
      {!isEarned && (
        <>
          <Icon colour="slate" name="lock" size={18} style={styles.lock} />
          <View style={[arrange.tightRow, styles.progress]}>
            <ProgressBar done={done} style={arrange.fill} total={total} />
            <Copy colour="pine" variant="tag">{`${done}/${total}`}</Copy>
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: space.s,
  },
  criterion: {flexGrow: 1},
  lock: {position: 'absolute', right: space.s, top: space.s},
  progress: {alignSelf: 'stretch', gap: space.xs, paddingHorizontal: space.xs},
});
