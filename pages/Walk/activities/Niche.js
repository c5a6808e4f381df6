import {StyleSheet, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import Backdrop from '../../../components/pictures/Backdrop';
import Picture, {PICTURE_RATIO} from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {arrange} from '../../../styles/arrange';
import {palette} from '../../../styles/palette';

/** An empty arch that bears a `mark` until its card's picture settles into it. */
export default function Niche({card, mark, width}) {
  const shape = {
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    height: width * PICTURE_RATIO,
    width,
  };
  return card ? (
    <Settle>
      <Backdrop name="glow" />
      <Picture imageKey={card.imageKey} width={width} />
    </Settle>
  ) : (
    <View style={[arrange.centre, styles.hollow, shape]}>
      <Copy colour="glow" maxFontSizeMultiplier={1.4} variant="title">
        {mark}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  hollow: {
    backgroundColor: palette.vigil,
    borderColor: palette.ledge,
    borderStyle: 'dashed',
    borderWidth: 2,
  },
});
