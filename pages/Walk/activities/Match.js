import {StyleSheet, View} from 'react-native';
import Matching from '../../../components/dragging/Matching';
import {useHasLargeText} from '../../../components/layout/useScreen';
import Picture from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {arrange} from '../../../styles/arrange';
import {radius, space, target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {usePanel} from '../step/usePanel';
import CardBoard from './CardBoard';
import Niche from './Niche';
import {useDeal} from './useDeal';

function Pair({place, card, width}) {
  const isStacked = useHasLargeText();
  const words = (
    <>
      <Copy centred colour="vellum" variant={width < 64 ? 'caption' : 'note'}>
        {place.target.text}
      </Copy>
      {card && (
        <Copy centred colour="glow" variant={width < 64 ? 'tag' : 'smallLabel'}>
          {card.text}
        </Copy>
      )}
    </>
  );
  return (
    <View style={styles.pair}>
      <View style={arrange.tightRow}>
        <Picture imageKey={place.target.imageKey} width={width} />
        <View style={arrange.fill}>{!isStacked && words}</View>
        <Niche card={card} mark="?" width={width} />
      </View>
      {isStacked && words}
    </View>
  );
}

/** Pictures that each wait for their partner in the arch beside them. */
export default function Match(props) {
  const placing = useDeal(props.activity.cards);
  const panel = usePanel();
  const width = panel.isShort
    ? target.least
    : Math.min(panel.width / 4.4, panel.height / (panel.isWide ? 5 : 8));
  const pair = cell => <Pair {...cell} width={width} />;
  return (
    <CardBoard placing={placing} {...props}>
      <Matching gap={space.xs} placing={placing} renderPlace={pair} />
    </CardBoard>
  );
}

const styles = StyleSheet.create({
  pair: {
    backgroundColor: palette.pine,
    borderRadius: radius.inset,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
});
