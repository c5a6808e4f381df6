import {ScrollView, StyleSheet, View} from 'react-native';
import ProgressBar from '../../../components/layout/ProgressBar';
import {useScreen} from '../../../components/layout/useScreen';
import Picture from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {library} from '../../../data/Library';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import Easel from './Easel';
import {usePainting, useSaintName} from './logic';
import PaintBox from './PaintBox';
import Tools from './Tools';
import {useLens} from './useLens';

/** The screen heights from which the paints get a first, second and third row. */
const PAINT_ROWS = [0, 640, 720];

function promptFor({progress, canUndo}) {
  if (!progress.done && canUndo) {
    return 'cleared';
  }
  if (progress.isComplete) {
    return 'complete';
  }
  return progress.lastFew.length ? 'lastFew' : 'tap';
}

function Heading({page, progress: {done, total}, isStacked}) {
  const {t} = useLanguage();
  return (
    <View style={[styles.heading, !isStacked && arrange.row]}>
      <Copy
        role="heading"
        style={!isStacked && arrange.fill}
        testID="colouring.name"
        variant="smallLabel">
        {useSaintName(page)}
      </Copy>
      <View style={styles.progress}>
        <Copy centred colour="pine" testID="colouring.count" variant="tag">
          {t('common.outOf', {done, total})}
        </Copy>
        <ProgressBar done={done} isDark total={total} />
      </View>
    </View>
  );
}

export default function Board({round: {page}, onFinish}) {
  const {width, height, gutter, insets, hasLargeText} = useScreen();
  const painting = usePainting(page);
  const lens = useLens();
  const {progress} = painting;
  const isSideways = width > height;
  const rows = PAINT_ROWS.filter(least => height >= least).length;
  const margin = gutter / 2;
  const heading = (
    <Heading isStacked={hasLargeText} page={page} progress={progress} />
  );
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.board,
        isSideways && styles.sideways,
        {
          gap: margin,
          padding: margin,
          paddingBottom: Math.max(margin, insets.bottom),
        },
      ]}>
      {!isSideways && heading}
      <Easel lens={lens} page={page} painting={painting} />
      <View style={[styles.desk, {gap: margin}]}>
        {isSideways && rows > 2 && !hasLargeText && (
          <Picture
            imageKey={library.get('saints', page.saintId).imageKey}
            style={styles.model}
            width={240}
          />
        )}
        {isSideways && heading}
        <PaintBox
          onChoose={painting.choosePaint}
          paint={painting.paint}
          prompt={promptFor(painting)}
          rows={rows}
        />
        <Tools
          lens={lens}
          onSave={() =>
            onFinish({correct: progress.done, total: progress.total})
          }
          painting={painting}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  board: {flexGrow: 1},
  sideways: {flexDirection: 'row'},
  heading: {paddingHorizontal: space.s},
  progress: {gap: 2, minWidth: 72},
  desk: {alignSelf: 'center', maxWidth: 400, width: '100%'},
  model: {alignSelf: 'center'},
});
