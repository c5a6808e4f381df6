import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Card from '../../../components/layout/Card';
import {useHasLargeText} from '../../../components/layout/useScreen';
import Emblem from '../../../components/pictures/Emblem';
import Icon from '../../../components/pictures/Icon';
import Copy from '../../../components/text/Copy';
import {arrange} from '../../../styles/arrange';
import {space, target} from '../../../styles/measures';

/** A card that keeps its children folded away until its title is tapped. */
export default function Fold({
  title,
  emblem,
  colour,
  variant = 'name',
  testID,
  children,
}) {
  const [isOpen, setIsOpen] = useState(false);
  const hasRoom = !useHasLargeText();
  return (
    <Card colour={colour} style={styles.card}>
      <Tappable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[arrange.row, styles.title]}
        testID={testID}>
        {hasRoom && emblem && <Emblem name={emblem} size={40} />}
        <Copy style={arrange.fill} variant={hasRoom ? variant : 'tag'}>
          {title}
        </Copy>
        <Icon
          colour="pine"
          name={isOpen ? 'expand-less' : 'expand-more'}
          size={28}
        />
      </Tappable>
      {isOpen && (
        <View style={styles.inside} testID={`${testID}.inside`}>
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  title: {
    minHeight: target.main,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  inside: {gap: space.m, padding: space.l, paddingTop: 0},
});
