import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import AfterFirstFrame from '../../../components/layout/AfterFirstFrame';
import Card from '../../../components/layout/Card';
import Bitmap from '../../../components/pictures/Bitmap';
import {PICTURE_RATIO} from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {
  colouringDrawing,
  lineArtSource,
} from '../../../data/Library/colouringPages';
import {useLanguage} from '../../../data/Store/hooks';
import {progressOn} from '../../../logic/games/colourASaint';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import {Sheet, Washes} from './layers';
import {useSaintName} from './logic';

function Colours({page, fills, width}) {
  const drawing = colouringDrawing(page.svgKey);
  return (
    <View aria-hidden style={arrange.backdrop}>
      <Sheet drawing={drawing} width={width}>
        <Washes drawing={drawing} fills={fills} />
      </Sheet>
    </View>
  );
}

function HowFar({page, fills}) {
  const {t} = useLanguage();
  const {done, total, isComplete} = progressOn(page, fills);
  return (
    <Copy centred colour={isComplete ? 'emerald' : 'slate'} variant="caption">
      {isComplete
        ? t('games.colour-a-saint.finished')
        : t('common.outOf', {done, total})}
    </Copy>
  );
}

/** The line art is a bitmap. Only a page with `fills` opens its paths, to lay them beneath. */
function PageTile({page, fills, width, onChoose}) {
  const inner = width - 2 * space.s;
  const shape = {
    width,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
  };
  return (
    <Card
      colour="white"
      onPress={() => onChoose(page.id)}
      style={[styles.tile, shape]}
      testID={`colouring.page.${page.id}`}>
      <View>
        {fills && (
          <AfterFirstFrame>
            <Colours fills={fills} page={page} width={inner} />
          </AfterFirstFrame>
        )}
        <Bitmap
          height={inner * PICTURE_RATIO}
          source={lineArtSource(page.svgKey)}
          width={inner}
        />
      </View>
      <View style={styles.caption}>
        <Copy centred variant="tag">
          {useSaintName(page)}
        </Copy>
        {fills && <HowFar fills={fills} page={page} />}
      </View>
    </Card>
  );
}

export default memo(PageTile);

const styles = StyleSheet.create({
  tile: {gap: space.xs, padding: space.s},
  caption: {flexGrow: 1, justifyContent: 'center', minHeight: 36},
});
