import {StyleSheet, View} from 'react-native';
import Badge from '../../../components/dragging/Badge';
import Settle from '../../../components/dragging/Settle';
import Picture from '../../../components/pictures/Picture';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import NamePlate from './NamePlate';

/** A window over its name plate. Light comes through once the name is there. */
export default function Portrait({place, card, width}) {
  return (
    <View style={styles.portrait}>
      <View>
        {card && (
          <Settle
            scale={0.6}
            style={[
              arrange.backdrop,
              styles.light,
              {borderTopLeftRadius: width, borderTopRightRadius: width},
            ]}
          />
        )}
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
  light: {
    backgroundColor: `${palette.glow}99`,
    boxShadow: `0px 0px 18px 6px ${palette.glow}99`,
  },
});
