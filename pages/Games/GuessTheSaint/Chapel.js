import {StyleSheet, View} from 'react-native';
import Card from '../../../components/layout/Card';
import Grid from '../../../components/layout/Grid';
import {useScreen} from '../../../components/layout/useScreen';
import Drawing from '../../../components/pictures/Drawing';
import {PICTURE_RATIO} from '../../../components/pictures/Picture';
import Lozenges from '../../../components/readers/Lozenges';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import ClueButton, {CLUE_WIDTH} from './ClueButton';
import {CLUE_PANES} from './logic';
import VeiledWindow from './VeiledWindow';

/** The window between its clues, which give way to two lancets once it is clear. */
export default function Chapel({imageKey, guess, index, total, width}) {
  const {t} = useLanguage();
  const {height, isWide, hasLargeText} = useScreen();
  const {asked, shown, isAnswered, ask} = guess;
  const windowWidth = Math.min(
    width - 2 * (CLUE_WIDTH + space.m),
    (height * (isWide ? 0.6 : 0.285)) / PICTURE_RATIO,
  );
  const clues = Object.keys(CLUE_PANES).map(kind => (
    <ClueButton
      isAsked={asked.includes(kind)}
      isShown={kind === shown}
      key={kind}
      kind={kind}
      onPress={() => ask(kind)}
    />
  ));
  const side = buttons => (
    <View style={styles.side}>
      {isAnswered || hasLargeText ? (
        <Drawing
          height={windowWidth * 0.84}
          name="lancet"
          width={windowWidth * 0.15}
        />
      ) : (
        buttons
      )}
    </View>
  );
  return (
    <Card colour="nave" style={[styles.chapel, {width}]}>
      <View style={styles.wall}>
        {side(clues.slice(0, 2))}
        <VeiledWindow
          asked={asked}
          imageKey={imageKey}
          isAnswered={isAnswered}
          width={windowWidth}
        />
        {side(clues.slice(2))}
      </View>
      <View style={arrange.wrappingRow}>
        <Lozenges colour="verdigris" count={total} current={index} size={10} />
        <Copy colour="linen" testID="guess.place" variant="tag">
          {t('common.outOf', {done: index + 1, total})}
        </Copy>
      </View>
      {hasLargeText && !isAnswered && (
        <Grid columns={2} gap={space.s}>
          {clues}
        </Grid>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chapel: {
    gap: space.s,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: space.s,
    paddingVertical: space.m,
  },
  wall: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    gap: space.xs,
  },
  side: {alignItems: 'center', gap: space.s, width: CLUE_WIDTH, zIndex: 1},
});
