import {View} from 'react-native';
import {arrange} from '../../styles/arrange';
import Emblem from '../pictures/Emblem';
import Copy from '../text/Copy';
import Card from './Card';
import ProgressBar from './ProgressBar';
import {useHasLargeText} from './useScreen';

/** The dark card that heads a collection with the child's count. */
export default function TallyCard({emblem, text, done, total, testID}) {
  return (
    <Card colour="nave" style={arrange.row}>
      {!useHasLargeText() && <Emblem name={emblem} size={56} />}
      <View style={[arrange.fill, arrange.stack]}>
        <Copy colour="vellum" testID={testID} variant="name">
          {text}
        </Copy>
        <ProgressBar done={done} isDark total={total} />
      </View>
    </Card>
  );
}
