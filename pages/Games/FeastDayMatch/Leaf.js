import {StyleSheet, Text, View} from 'react-native';
import CardFace from '../../../components/dragging/CardFace';
import Settle from '../../../components/dragging/Settle';
import {PICTURE_RATIO} from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {dayOfFeast} from '../../../logic/feastDays';
import {arrange} from '../../../styles/arrange';
import {radius, space} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {fonts} from '../../../styles/type';

/** Two lines of a name, so that a leaf with room to spare keeps its size when its saint arrives. */
const NAME_HEIGHT = 48;

/** A page of a tear-off calendar. With its saint on it, the day moves up beside the month. */
export default function Leaf({place: {feast}, card, pictureWidth}) {
  const {formatFeast} = useLanguage();
  const minHeight =
    pictureWidth * PICTURE_RATIO + Math.min(NAME_HEIGHT, pictureWidth / 2);
  return (
    <View style={styles.leaf}>
      <View style={[styles.band, card && styles.kept]}>
        <Copy
          centred
          colour="white"
          variant={pictureWidth > 96 ? 'label' : 'tag'}>
          {formatFeast(feast, card ? 'short' : 'month')}
        </Copy>
      </View>
      <View style={[styles.ring, styles.left]} />
      <View style={[styles.ring, styles.right]} />
      <View style={[arrange.centre, styles.sheet, {minHeight}]}>
        {card ? (
          <Settle style={styles.saint}>
            <CardFace card={card} pictureWidth={pictureWidth} />
          </Settle>
        ) : (
          <Text
            allowFontScaling={false}
            style={[styles.day, {fontSize: minHeight * 0.42}]}>
            {dayOfFeast(feast)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: {
    backgroundColor: palette.vellum,
    borderRadius: radius.inset,
    // The edges of the pages beneath.
    boxShadow: `0px 3px 0px -1px ${palette.ledge}, 0px 6px 0px -2px ${palette.honey}`,
    flexGrow: 1,
    marginVertical: space.xs,
  },
  band: {
    backgroundColor: palette.ruby,
    borderTopLeftRadius: radius.inset,
    borderTopRightRadius: radius.inset,
    paddingBottom: space.xs,
    paddingTop: 10,
  },
  kept: {backgroundColor: palette.emerald},
  ring: {
    backgroundColor: palette.amber,
    borderColor: palette.lead,
    borderRadius: radius.round,
    borderWidth: 1.5,
    height: 16,
    position: 'absolute',
    top: -7,
    width: 9,
  },
  left: {left: '20%'},
  right: {right: '20%'},
  sheet: {flexGrow: 1},
  saint: {alignSelf: 'stretch'},
  day: {
    color: palette.lead,
    fontFamily: fonts.serif,
    fontVariant: ['lining-nums'],
  },
});
