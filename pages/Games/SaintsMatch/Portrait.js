import {StyleSheet, View} from 'react-native';
import Badge from '../../../components/dragging/Badge';
import Picture from '../../../components/pictures/Picture';
import {space} from '../../../styles/measures';
import Backlight from '../boards/Backlight';
import NamePlate from './NamePlate';

/** A window over its name plate. Light comes through once the name is there. */
export default function Portrait({place, card, width}) {
  return (
    <View style={styles.portrait}>
      <View>
        {card && <Backlight width={width} />}
        <Picture
          imageKey={place.target.imageKey}
          thumbnail={width < 120}
          width={width}
        />
        {card && <Badge kind="placed" />}
      </View>
      <NamePlate name={card?.name} variant={width > 180 ? 'label' : 'tag'} />
    </View>
  );
}

const styles = StyleSheet.create({
  portrait: {alignItems: 'center', flexGrow: 1, gap: space.xs},
});
