import {StyleSheet, Text, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import Backdrop from '../../../components/pictures/Backdrop';
import Emblem from '../../../components/pictures/Emblem';
import {arrange} from '../../../styles/arrange';
import {radius} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {fonts} from '../../../styles/type';

const GLASS = {large: 'rosary-bead-amber', small: 'rosary-bead-sapphire'};

/** Dark until its prayer lights it. Where a prayer has no bead of its own, a ring marks the place. */
export default function Bead({part, number, emblem, size, delay}) {
  const glass = GLASS[part];
  return (
    <View style={[arrange.centre, {width: size, height: size}]}>
      {glass ? (
        <Backdrop name="rosary-bead-unlit" />
      ) : (
        <View style={[arrange.backdrop, styles.ring]} />
      )}
      {emblem ? (
        <Settle
          delay={delay}
          scale={1.4}
          style={[
            arrange.backdrop,
            arrange.centre,
            styles.lit,
            !glass && styles.disc,
          ]}>
          {glass && <Backdrop name={glass} />}
          <Emblem name={emblem} size={size * (glass ? 0.5 : 0.66)} />
        </Settle>
      ) : (
        <Text
          allowFontScaling={false}
          style={[styles.number, {fontSize: size * 0.42}]}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    backgroundColor: palette.vigil,
    borderColor: palette.glow,
    borderRadius: radius.round,
    borderStyle: 'dashed',
    borderWidth: 2,
  },
  lit: {
    borderRadius: radius.round,
    boxShadow: `0px 0px 14px 2px ${palette.glow}88`,
  },
  disc: {
    backgroundColor: palette.vellum,
    borderColor: palette.amber,
    borderWidth: 3,
  },
  number: {
    color: palette.glow,
    fontFamily: fonts.serif,
    fontVariant: ['lining-nums'],
  },
});
