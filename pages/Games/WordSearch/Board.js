import {StyleSheet, View} from 'react-native';
import AfterFirstFrame from '../../../components/layout/AfterFirstFrame';
import Column from '../../../components/layout/Column';
import {useScreen} from '../../../components/layout/useScreen';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {space, widths} from '../../../styles/measures';
import Onward from '../boards/Onward';
import HuntNote from './HuntNote';
import LetterGrid from './LetterGrid';
import {useHunt} from './logic';
import WordList from './WordList';

/** The height taken by the header, the margins and the last button. */
const SURROUNDS = 190;
const SMALLEST_GRID = 288;

export default function Board({round, onFinish}) {
  const {t} = useLanguage();
  const {width, height, columnWidth, isWide} = useScreen();
  const hunt = useHunt(round);
  const room = isWide ? Math.min(width, widths.most) * 0.56 : columnWidth;
  const gridWidth = Math.min(
    room,
    Math.max(SMALLEST_GRID, isWide ? height - SURROUNDS : height * 0.52),
  );
  const grid = <LetterGrid hunt={hunt} round={round} width={gridWidth} />;
  return (
    <>
      {isWide ? (
        <Column style={styles.wide}>
          {grid}
          <View style={[arrange.fill, arrange.stack, {minHeight: gridWidth}]}>
            <WordList hunt={hunt} />
            <HuntNote hunt={hunt} />
          </View>
        </Column>
      ) : (
        <Column style={styles.tall}>
          <WordList hunt={hunt} isStrip={height < 700} />
          {grid}
          <AfterFirstFrame>
            <HuntNote hunt={hunt} />
          </AfterFirstFrame>
        </Column>
      )}
      {hunt.isComplete && (
        <Onward
          onPress={() => onFinish(hunt.score)}
          testID="search.finish"
          text={t('common.finish')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tall: {flexGrow: 1},
  wide: {
    alignItems: 'center',
    flexGrow: 1,
    flexDirection: 'row',
    gap: space.xl,
    maxWidth: widths.most,
  },
});
