import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Badge from '../../../components/dragging/Badge';
import Picture from '../../../components/pictures/Picture';
import {arrange} from '../../../styles/arrange';
import {radius, space} from '../../../styles/measures';
import {palette} from '../../../styles/palette';

/** The windows of a search. Once the one `shown` is done, an arrow points to the next. */
export default function Views({views, shown, isSearched, onShow}) {
  const next = isSearched(shown) && views.find(view => !isSearched(view));
  return (
    <View role="radiogroup" style={[arrange.row, styles.views]}>
      {views.map((view, index) => (
        <Tappable
          aria-checked={view === shown}
          key={view.scene}
          label={view.name}
          onPress={() => onShow(view)}
          role="radio"
          style={[styles.view, view === shown && styles.shown]}
          testID={`view.${index}`}>
          <Picture imageKey={view.scene} thumbnail width={60} />
          {isSearched(view) && <Badge kind="placed" />}
          {view === next && <Badge kind="hinted" />}
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  views: {justifyContent: 'center', paddingVertical: space.s},
  view: {
    backgroundColor: palette.mist,
    borderColor: palette.mist,
    borderRadius: radius.inset,
    borderWidth: 3,
    padding: space.xs,
  },
  shown: {backgroundColor: palette.honey, borderColor: palette.bronze},
});
