import {View} from 'react-native';
import {arrange} from '../../styles/arrange';
import Backdrop from './Backdrop';
import Emblem from './Emblem';

/** An emblem on an arched jewel pane: ruby, sapphire, violet, emerald, amber or teal. */
export default function Pane({hue, emblem, size}) {
  return (
    <View style={[arrange.centre, {width: size, height: size}]}>
      <Backdrop name={`pane-${hue}`} />
      <Emblem
        name={emblem}
        size={size * 0.58}
        style={{marginTop: size * 0.075}}
      />
    </View>
  );
}
