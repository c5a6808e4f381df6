import {StyleSheet} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import Settle from '../../../components/dragging/Settle';
import Grid from '../../../components/layout/Grid';
import Picture from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {range, unique} from '../../../logic/lists';
import {arrange} from '../../../styles/arrange';
import {radius, space, target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import {usePanel} from '../step/usePanel';

/** Baskets to count in any order. Each takes the next number when it is touched. */
export default function Leftovers({picture, name, count, counted, onCount}) {
  const {width} = usePanel();
  const columns = width < 6 * (target.least + space.xs) ? 4 : 6;
  return (
    <Grid columns={columns} gap={space.xs}>
      {range(count).map(index => {
        const number = counted.indexOf(index) + 1;
        return (
          <Tappable
            key={index}
            label={number ? `${number}. ${name}` : name}
            onPress={() => onCount(unique([...counted, index]))}
            style={[
              arrange.centre,
              styles.basket,
              number > 0 && styles.counted,
            ]}
            testID={`leftover.${index}`}>
            <Picture imageKey={picture} width={Math.min(width / 7, 64)} />
            {number > 0 && (
              <Settle style={styles.number}>
                <Copy
                  centred
                  colour="white"
                  maxFontSizeMultiplier={1.3}
                  variant="smallLabel">
                  {number}
                </Copy>
              </Settle>
            )}
          </Tappable>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  basket: {
    backgroundColor: palette.mist,
    borderRadius: radius.inset,
    minHeight: target.least,
  },
  counted: {backgroundColor: palette.honey},
  number: {
    backgroundColor: palette.pine,
    borderRadius: radius.round,
    left: 0,
    minWidth: space.xl,
    position: 'absolute',
    top: 0,
  },
});
