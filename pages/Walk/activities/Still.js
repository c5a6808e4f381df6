import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import PillButton from '../../../components/buttons/PillButton';
import {useHasLargeText} from '../../../components/layout/useScreen';
import Picture from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import Panel from '../step/Panel';
import {usePanel} from '../step/usePanel';
import Guide from './Guide';
import Options from './Options';

/** Windows only to look at. All are there from the start, and no tap changes them. */
function Vigil({scene, wings = [], caption}) {
  const {width, isWide, sceneWidth} = usePanel();
  const hasLargeText = useHasLargeText();
  const [before, after] = wings.map(wing => (
    <Picture imageKey={wing.scene} width={width / 4} />
  ));
  const words = (
    <Copy centred colour="glow" style={styles.caption} variant="name">
      {caption}
    </Copy>
  );
  return (
    <>
      <Picture
        imageKey={scene}
        width={sceneWidth(170 + width / 3, 128) * (isWide ? 0.72 : 1)}
      />
      <View style={[arrange.tightRow, styles.sill]}>
        {before}
        {!hasLargeText && words}
        {after}
      </View>
      {hasLargeText && words}
    </>
  );
}

/** A quiet pause, which lasts until the child ends it. */
export default function Still(props) {
  const {t} = useLanguage();
  const {options} = props.activity;
  const [{chosenId, isOver = false}, setPause] = useState({});
  const chosen = options?.find(({id}) => id === chosenId);
  const stage = options ? (
    <Options
      chosenIds={[chosenId]}
      onChoose={id => setPause({chosenId: id})}
      options={options}
    />
  ) : (
    <Vigil {...props.activity} />
  );
  return (
    <Panel stage={stage}>
      <Guide
        isComplete={isOver}
        note={isOver ? undefined : chosen?.note}
        {...props}
      />
      {!isOver && (chosen || !options) && (
        <PillButton
          emblem="hands"
          onPress={() => setPause({chosenId, isOver: true})}
          testID="activity.prayed"
          text={t('walk.prayed')}
          tone="inset"
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  sill: {alignSelf: 'stretch', justifyContent: 'center'},
  caption: {flexShrink: 1, paddingBottom: space.xs},
});
