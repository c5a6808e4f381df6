import {StyleSheet} from 'react-native';
import Card from '../../../components/layout/Card';
import {useHasLargeText} from '../../../components/layout/useScreen';
import Pane from '../../../components/pictures/Pane';
import Lozenges from '../../../components/readers/Lozenges';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import {STAGE_PANES, stageName} from './stagePanes';

export default function StageBanner({stages, index}) {
  const {t} = useLanguage();
  const hasRoom = !useHasLargeText();
  return (
    <Card colour="nave" style={[arrange.tightRow, styles.banner]}>
      <Pane {...STAGE_PANES[stages[index].id]} size={32} />
      <Copy
        colour="glow"
        style={arrange.fill}
        testID="tournament.stage"
        variant="smallLabel">
        {stageName(stages[index], t)}
      </Copy>
      {hasRoom && (
        <Lozenges
          colour="verdigris"
          count={stages.length}
          current={index}
          size={8}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {paddingHorizontal: space.m, paddingVertical: 6},
});
