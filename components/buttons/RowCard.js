import {StyleSheet, View} from 'react-native';
import {arrange} from '../../styles/arrange';
import {space, target} from '../../styles/measures';
import Card from '../layout/Card';
import {useHasLargeText} from '../layout/useScreen';
import Icon from '../pictures/Icon';

/** A card that leads somewhere: a picture, its words, and a chevron or another `mark`. */
export default function RowCard({
  picture,
  mark,
  style,
  children,
  ...cardProps
}) {
  const isStacked = useHasLargeText();
  const chevronColour = cardProps.colour === 'nave' ? 'linen' : 'verdigris';
  const end = mark ?? (
    <Icon colour={chevronColour} name="chevron-right" size={28} />
  );
  return isStacked ? (
    <Card style={[styles.card, styles.stacked, style]} {...cardProps}>
      <View style={arrange.row}>
        {picture}
        <View style={arrange.fill} />
        {end}
      </View>
      {children}
    </Card>
  ) : (
    <Card style={[styles.card, arrange.row, style]} {...cardProps}>
      {picture}
      <View style={styles.words}>{children}</View>
      {end}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {minHeight: target.main, padding: space.m},
  stacked: {gap: space.xs, justifyContent: 'center'},
  words: {flex: 1, gap: 2},
});
