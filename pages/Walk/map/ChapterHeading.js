import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../../../components/layout/useScreen';
import Icon from '../../../components/pictures/Icon';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {radius} from '../../../styles/measures';
import {glassBeads} from './glassBeads';

/** A chapter's name, after its number or, once it is walked, a tick. */
export default function ChapterHeading({chapter, style}) {
  const {t} = useLanguage();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[arrange.tightRow, style]}>
      <View style={[arrange.centre, styles.number, glassBeads[chapter.hue]]}>
        {chapter.isWalked ? (
          <Icon colour="lead" name="check" size={18} />
        ) : (
          <Copy maxFontSizeMultiplier={1} variant="tag">
            {chapter.number}
          </Copy>
        )}
      </View>
      <Copy
        colour="vellum"
        role="heading"
        style={arrange.shrink}
        variant={hasLargeText ? 'tag' : 'name'}>
        {t(`walk.chapters.${chapter.id}`)}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  number: {borderRadius: radius.round, height: 28, width: 28},
});
