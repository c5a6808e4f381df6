import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import AfterFirstFrame from '../../components/layout/AfterFirstFrame';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import {useHasLargeText} from '../../components/layout/useScreen';
import LargePicture from '../../components/popups/LargePicture';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space, widths} from '../../styles/measures';
import Activity from './activities/Activity';
import {useWalkStep} from './logic';
import Afterwards from './step/Afterwards';
import AtMass from './step/AtMass';
import Teaching from './step/Teaching';
import {usePanel} from './step/usePanel';
import WalkBar from './WalkBar';

export default function WalkStep({route}) {
  const {t, locale} = useLanguage();
  const {isWide, isShort} = usePanel();
  const [isLarge, setIsLarge] = useState(false);
  const {step, chapter, leaf, isHandsOn, finish, goOn, goBack} = useWalkStep(
    route.params.id,
  );
  const total = library.ids.eucharist.length;
  const caption = useHasLargeText()
    ? t('common.outOf', {done: step.order, total})
    : t('walk.step', {number: step.order, total});
  const popup = isLarge && (
    <LargePicture imageKey={step.imageKey} onClose={() => setIsLarge(false)} />
  );
  return (
    <Page popup={popup} testID="walkStep" title={step.title[locale]}>
      <Column
        key={leaf}
        style={[isWide && styles.wide, isShort && styles.short]}>
        {isHandsOn ? (
          <Activity activity={step.activity} onComplete={finish} />
        ) : (
          <Teaching onEnlarge={() => setIsLarge(true)} step={step} />
        )}
        <View style={[arrange.column, arrange.stack]}>
          <AfterFirstFrame>
            {isHandsOn ? <Afterwards step={step} /> : <AtMass step={step} />}
          </AfterFirstFrame>
        </View>
      </Column>
      <WalkBar
        caption={caption}
        count={chapter.steps.length}
        current={chapter.steps.indexOf(step)}
        finishText={isHandsOn ? undefined : t('walk.yourTurn')}
        onNext={goOn}
        onPrevious={goBack}
        testID="walkStep"
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  wide: {maxWidth: widths.most},
  short: {paddingTop: space.s},
});
