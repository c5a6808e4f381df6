import {View} from 'react-native';
import {arrange} from '../../styles/arrange';
import Emblem from '../pictures/Emblem';
import Copy from './Copy';

/** The lamp speaks: a hint, a kind word after an answer, or what to try next. */
export default function LampNote({lead, text, colour, testID}) {
  return (
    <View aria-live="polite" style={arrange.row} testID={testID}>
      <Emblem name="lamp" size={48} />
      <Copy colour={colour} style={arrange.fill} variant="note">
        {lead && <Copy colour={colour} variant="smallLabel">{`${lead} `}</Copy>}
        {text}
      </Copy>
    </View>
  );
}
