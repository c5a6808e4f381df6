import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../../../components/layout/useScreen';
import Picture from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {readChoices, withTouch} from '../../../logic/walk/activities';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import Panel from '../step/Panel';
import {usePanel} from '../step/usePanel';
import Guide from './Guide';
import Options from './Options';

function Call({picture, name}) {
  const {isShort} = usePanel();
  return (
    <View style={[arrange.row, styles.call]}>
      {!useHasLargeText() && (
        <Picture imageKey={picture} width={isShort ? 56 : 88} />
      )}
      <Copy
        colour="glow"
        style={arrange.shrink}
        variant={isShort ? 'name' : 'head'}>
        {name}
      </Copy>
    </View>
  );
}

export default function Choose(props) {
  const {call, options} = props.activity;
  const [touchedIds, setTouchedIds] = useState([]);
  const {last, chosenIds, isComplete} = readChoices(options, touchedIds);
  const stage = (
    <>
      {call && <Call {...call} />}
      <Options
        chosenIds={chosenIds}
        missedId={last?.hint && last.id}
        onChoose={id => setTouchedIds(withTouch(touchedIds, id))}
        options={options}
      />
    </>
  );
  return (
    <Panel stage={stage}>
      <Guide
        hint={last?.hint}
        isComplete={isComplete}
        note={last?.note}
        {...props}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  call: {maxWidth: '100%', paddingHorizontal: space.m},
});
