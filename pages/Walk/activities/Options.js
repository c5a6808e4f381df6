import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Grid from '../../../components/layout/Grid';
import {useHasLargeText} from '../../../components/layout/useScreen';
import Emblem from '../../../components/pictures/Emblem';
import Picture from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {arrange} from '../../../styles/arrange';
import {radius, space, target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {usePanel} from '../step/usePanel';

/** Pictures to choose from: four stand in a square, and three lie in rows. */
export default function Options({options, chosenIds, missedId, onChoose}) {
  const {width, height, isShort, isWide} = usePanel();
  const hasLargeText = useHasLargeText();
  const columns = options.length % 2 || hasLargeText ? 1 : 2;
  const isRow = columns === 1 && !hasLargeText;
  const share = (isRow ? 0.11 : 0.17) * (isWide ? 1.4 : 1);
  const pictureWidth = Math.max(
    target.least,
    Math.min(width / 3, height * share, 150),
  );
  return (
    <View style={styles.options}>
      <Grid columns={columns} gap={space.s}>
        {options.map(({id, picture, name}) => {
          const isChosen = chosenIds.includes(id);
          return (
            <Tappable
              aria-checked={isChosen}
              key={id}
              onPress={() => onChoose(id)}
              role="checkbox"
              style={[
                styles.option,
                isRow && arrange.row,
                isChosen && styles.chosen,
                id === missedId && styles.missed,
              ]}
              testID={`option.${id}`}>
              <Picture imageKey={picture} width={pictureWidth} />
              <Copy
                centred={!isRow}
                style={arrange.shrink}
                variant={isRow && !isShort ? 'name' : 'smallLabel'}>
                {name}
              </Copy>
              {isChosen && <Emblem name="lamp" size={32} style={styles.lamp} />}
            </Tappable>
          );
        })}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  options: {alignSelf: 'stretch'},
  option: {
    alignItems: 'center',
    backgroundColor: palette.vellum,
    borderColor: palette.vellum,
    borderRadius: radius.inset,
    borderWidth: 3,
    flexGrow: 1,
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
  chosen: {
    backgroundColor: palette.honey,
    borderColor: palette.amber,
    boxShadow: `0px 0px 10px 1px ${palette.amber}`,
  },
  missed: {
    backgroundColor: palette.mist,
    borderColor: palette.stone,
    borderStyle: 'dashed',
  },
  lamp: {position: 'absolute', right: space.xs, top: 0},
});
