import {ScrollView, StyleSheet, View} from 'react-native';
import {useScrollToEnd} from '../../../../components/layout/useScrollToEnd';
import Backdrop from '../../../../components/pictures/Backdrop';
import {arrange} from '../../../../styles/arrange';
import {palette} from '../../../../styles/palette';
import Rays from '../Rays';
import Sill from './Sill';
import {useRoom} from './useRoom';

/** Glass in the nave, sized by `useRoom`, with a Sill beneath or beside it. It takes the Sill's props. */
export default function WindowBoard({children, ...sill}) {
  const {width, height, margin, isBeside} = useRoom();
  const isComplete = sill.done === sill.total;
  return (
    <View style={styles.nave}>
      <Backdrop name="nave" />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.grow, isBeside && styles.beside]}
        tabIndex={0}
        {...useScrollToEnd(isComplete)}>
        <View
          style={[
            arrange.centre,
            styles.stage,
            {width: width + 2 * margin, minHeight: height + 2 * margin},
          ]}>
          {isComplete && <Rays size={1.5 * Math.max(width, height)} />}
          {children}
        </View>
        <Sill isComplete={isComplete} {...sill} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  nave: {backgroundColor: palette.nave, flex: 1},
  grow: {flexGrow: 1},
  beside: {flexDirection: 'row'},
  stage: {overflow: 'hidden'},
});
