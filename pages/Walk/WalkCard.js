import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import RowCard from '../../components/buttons/RowCard';
import ProgressBar from '../../components/layout/ProgressBar';
import Picture from '../../components/pictures/Picture';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useSaved} from '../../data/Store/hooks';
import {space} from '../../styles/measures';
import {useWalkPlace} from './useWalkPlace';

export default function WalkCard({testID}) {
  const {t, locale} = useLanguage();
  const navigation = useNavigation();
  const {walked} = useSaved('walk');
  const {id, caption} = useWalkPlace();
  const step = library.get('eucharist', id);
  const steps = library.ids.eucharist;
  return (
    <RowCard
      colour="nave"
      onPress={() => navigation.navigate('WalkMap')}
      picture={<Picture imageKey={step.imageKey} thumbnail width={88} />}
      testID={testID}>
      <Copy colour="linen" variant="name">
        {t('walk.title')}
      </Copy>
      <Copy colour="glow" variant="tag">
        {caption}
      </Copy>
      <Copy colour="linen" variant="note">
        {step.title[locale]}
      </Copy>
      <ProgressBar
        done={steps.filter(stepId => stepId in walked).length}
        isDark
        style={styles.progress}
        total={steps.length}
      />
    </RowCard>
  );
}

const styles = StyleSheet.create({progress: {marginTop: space.s}});
