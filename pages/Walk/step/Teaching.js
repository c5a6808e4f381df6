import {StyleSheet, View} from 'react-native';
import Tappable from '../../../components/buttons/Tappable';
import StoneWindow from '../../../components/pictures/StoneWindow';
import NaveWindow from '../../../components/readers/NaveWindow';
import Copy from '../../../components/text/Copy';
import Paragraphs from '../../../components/text/Paragraphs';
import {useLanguage} from '../../../data/Store/hooks';
import {space} from '../../../styles/measures';
import Panel from './Panel';
import {usePanel} from './usePanel';

/** A step's window and what it teaches. */
export default function Teaching({step, onEnlarge}) {
  const {t, locale} = useLanguage();
  const {width, height, isWide} = usePanel();
  const picture = (
    <Tappable
      label={t('stories.enlarge')}
      onPress={onEnlarge}
      testID="walkStep.window">
      {isWide ? (
        <StoneWindow
          imageKey={step.imageKey}
          isDark
          style={{width: Math.min(width, height * 0.66)}}
        />
      ) : (
        <NaveWindow imageKey={step.imageKey} share={0.32} widthShare={0.56} />
      )}
    </Tappable>
  );
  return (
    <Panel colour="vellum" stage={picture}>
      <View style={styles.words}>
        <Copy colour="pine" variant="tag">
          {t(`walk.chapters.${step.chapter}`)}
        </Copy>
        <Paragraphs
          testID="walkStep.text"
          text={step.text[locale]}
          variant="body"
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  words: {gap: space.s, padding: space.m, paddingTop: space.s},
});
