import {StyleSheet, View} from 'react-native';
import Settle from '../../../components/dragging/Settle';
import {useScreen} from '../../../components/layout/useScreen';
import Pane from '../../../components/pictures/Pane';
import Copy from '../../../components/text/Copy';
import {wrap} from '../../../logic/lists';
import {space} from '../../../styles/measures';

const HUES = ['sapphire', 'emerald', 'violet', 'ruby'];

export const hueAt = index => HUES[wrap(index, HUES.length)];

/** A round's keepsake: a pane for each `{id, emblem}`, with `captionOf` it beneath. */
export default function LitPanes({items, captionOf}) {
  const size = useScreen().height < 700 ? 48 : 64;
  const share = items.length % 4 === 0 ? styles.quarter : styles.third;
  return (
    <View style={styles.panes}>
      {items.map((item, index) => (
        <Settle
          delay={index * 90}
          key={item.id}
          scale={0.8}
          style={[styles.pane, share]}>
          <Pane emblem={item.emblem} hue={hueAt(index)} size={size} />
          <Copy centred colour="glow" variant="tag">
            {captionOf(item)}
          </Copy>
        </Settle>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.m,
    justifyContent: 'center',
  },
  third: {minWidth: '27%'},
  quarter: {minWidth: '20%'},
  pane: {alignItems: 'center', gap: space.xs, maxWidth: '100%'},
});
