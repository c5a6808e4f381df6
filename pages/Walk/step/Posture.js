import {View} from 'react-native';
import Card from '../../../components/layout/Card';
import {useHasLargeText} from '../../../components/layout/useScreen';
import Drawing from '../../../components/pictures/Drawing';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';

export default function Posture({poses, text, varies}) {
  const {t, locale} = useLanguage();
  const isBeside = !useHasLargeText() && poses.length === 1 && !varies;
  const allowances = [
    varies && t('walk.posture.varies'),
    poses.includes('kneel') && t('walk.posture.cannotKneel'),
  ].filter(Boolean);
  return (
    <Card
      colour="honey"
      style={isBeside ? arrange.row : arrange.stack}
      testID="walkStep.posture">
      <View style={arrange.wrappingRow}>
        {poses.map(pose => (
          <Drawing key={pose} name={`pose-${pose}`} width={72} />
        ))}
      </View>
      <Copy centred={!isBeside} style={arrange.shrink} variant="smallLabel">
        {text[locale]}
      </Copy>
      {allowances.length > 0 && (
        <Copy centred colour="bronze" variant="note">
          {allowances.join(' ')}
        </Copy>
      )}
    </Card>
  );
}
