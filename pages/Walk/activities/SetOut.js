import {StyleSheet} from 'react-native';
import DragArea from '../../../components/dragging/DragArea';
import Place from '../../../components/dragging/Place';
import {frameOf} from '../../../logic/walk/scenes';
import {target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import Panel from '../step/Panel';
import {usePanel} from '../step/usePanel';
import Guide from './Guide';
import Leftovers from './Leftovers';
import Pouring from './Pouring';
import Scene, {Resting, Ring} from './Scene';
import Tray from './Tray';
import {useSetOut} from './useSetOut';

function SetThing({place: {imageKey, spot}, ...look}) {
  const Arrival = spot.rests ? Resting : Pouring;
  return <Arrival box={spot.rests ?? spot.box} imageKey={imageKey} {...look} />;
}

/** The "place" activity: things are carried on to a scene, and stay there. */
export default function SetOut(props) {
  const {scene, finished, things, leftovers, isInTurn} = props.activity;
  const board = useSetOut(props.activity);
  const {placing} = board;
  const [awaited] = board.shown;
  const width = usePanel().sceneWidth(things.length > 1 ? 320 : 230, 184);
  const isFinished = placing.isComplete && finished;
  // The finished scene has the resting things drawn in.
  const set = placing.places.filter(
    place => placing.cardAt(place) && !(isFinished && place.spot.rests),
  );

  const stage = (
    <Scene
      imageKey={isFinished ? finished.scene : scene}
      imageKeys={finished && [scene, finished.scene]}
      onStray={board.stray}
      width={width}>
      {set.map(place => (
        <SetThing key={place.id} place={place} sceneWidth={width} />
      ))}
      {isInTurn && awaited?.spot.rests && (
        <SetThing isGhost key={awaited.id} place={awaited} sceneWidth={width} />
      )}
      {board.shown.map(place => (
        <Place
          key={place.id}
          label={place.spot.name}
          place={place}
          placing={placing}
          style={[frameOf(place.spot.box, width, target.least), styles.spot]}>
          <Ring />
        </Place>
      ))}
    </Scene>
  );
  return (
    <DragArea offeredId={board.offeredId} onDrop={placing.drop}>
      <Panel stage={stage}>
        <Tray placing={placing}>
          <Guide
            hint={placing.hinted?.hint}
            isComplete={board.isComplete}
            note={board.note}
            {...props}
          />
        </Tray>
        {board.isCounting && (
          <Leftovers
            {...leftovers}
            counted={board.counted}
            onCount={board.setCounted}
          />
        )}
      </Panel>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  spot: {backgroundColor: `${palette.glow}40`, borderRadius: '50%'},
});
