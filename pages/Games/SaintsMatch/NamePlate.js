import {StyleSheet, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import Icon from '../../../components/pictures/Icon';
import Copy from '../../../components/text/Copy';
import {arrange} from '../../../styles/arrange';
import {radius, target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';

/** A dashed hollow, until a `name` settles into it on vellum. */
export default function NamePlate({name, variant}) {
  return name ? (
    <Settle style={[arrange.centre, styles.plate, styles.full]}>
      <Copy centred style={styles.name} variant={variant}>
        {name}
      </Copy>
    </Settle>
  ) : (
    <View style={[arrange.centre, styles.plate, styles.hollow]}>
      <Icon colour="ledge" name="question-mark" />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'stretch',
    borderRadius: radius.inset,
    borderWidth: 2,
    flexGrow: 1,
    minHeight: target.least,
  },
  hollow: {
    backgroundColor: palette.vigil,
    borderColor: palette.stone,
    borderStyle: 'dashed',
  },
  full: {backgroundColor: palette.vellum, borderColor: palette.amber},
  name: {maxWidth: '100%', paddingVertical: 2},
});
