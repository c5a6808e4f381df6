import {useContext, useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet} from 'react-native';
import Badge from '../../../components/dragging/Badge';
import {DragContext} from '../../../components/dragging/context';
import DragArea from '../../../components/dragging/DragArea';
import Draggable from '../../../components/dragging/Draggable';
import DropSpot from '../../../components/dragging/DropSpot';
import Settle from '../../../components/dragging/Settle';
import Emblem from '../../../components/pictures/Emblem';
import {inRowsOf} from '../../../logic/lists';
import {NOTHING_TRACED, traceTo} from '../../../logic/walk/activities';
import {saidAt} from '../../../logic/walk/words';
import {frameOf} from '../../../logic/walk/scenes';
import {arrange} from '../../../styles/arrange';
import {radius, target} from '../../../styles/measures';
import {palette} from '../../../styles/palette';
import Panel from '../step/Panel';
import {usePanel} from '../step/usePanel';
import Guide from './Guide';
import Scene, {Ring} from './Scene';

const BEAM = 12;

/** The line of light between two spots, one above or beside the other. */
const beamBetween = ({box: [x1, y1]}, {box: [x2, y2]}) => [
  (x1 + x2) / 2,
  (y1 + y2) / 2,
  Math.abs(x2 - x1) + BEAM,
  Math.abs(y2 - y1) + BEAM,
];

/** Lets one unbroken stroke reach each spot in turn, without letting go. */
function Stroke({nextId, onReach}) {
  const {overId} = useContext(DragContext);
  const reach = useEffectEvent(onReach);
  useEffect(() => {
    if (overId && overId === nextId) {
      reach(overId);
    }
  }, [overId, nextId]);
  return null;
}

/** An order that is traced on a picture, whose child follows with his hand. */
export default function Trace(props) {
  const {scene, start, spots} = props.activity.trace;
  const [{count, hasMissed}, setTracing] = useState(NOTHING_TRACED);
  const width = usePanel().sceneWidth(170, 240);
  const [last, next] = [spots[count - 1], spots[count]];
  const touch = id => setTracing(before => traceTo(spots, before, id));
  const frame = box => frameOf(box, width, target.least);
  const strokes = inRowsOf(2, spots.slice(0, count)).filter(([, to]) => to);

  const stage = (
    <Scene
      imageKey={last?.scene ?? scene}
      imageKeys={[scene, ...spots.map(spot => spot.scene)]}
      onStray={() => touch(null)}
      width={width}>
      {strokes.map(([from, to]) => (
        <Settle
          key={to.id}
          scale={0.8}
          style={[frameOf(beamBetween(from, to), width), styles.beam]}
        />
      ))}
      {spots.map(({id, box, name}, index) => (
        <DropSpot
          id={id}
          key={id}
          label={name}
          style={frame(box)}
          testID={`place.${id}`}>
          <Ring isLit={index < count} />
          {hasMissed && index === count && <Badge kind="hinted" />}
        </DropSpot>
      ))}
      {next && (
        <Draggable
          frameStyle={frame(start.box)}
          id="start"
          label={start.name}
          style={[arrange.fill, arrange.centre, styles.start]}
          testID="card.start">
          <Emblem name={start.emblem} size={width / 8} />
        </Draggable>
      )}
    </Scene>
  );
  return (
    <DragArea offeredId="start" onDrop={(_, id) => touch(id)}>
      <Stroke nextId={next?.id} onReach={touch} />
      <Panel stage={stage}>
        <Guide
          hint={hasMissed ? next.hint : undefined}
          isComplete={!next}
          note={last && saidAt(spots.slice(0, count))}
          {...props}
        />
      </Panel>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  start: {borderRadius: radius.round},
  beam: {
    backgroundColor: `${palette.vellum}b3`,
    borderRadius: radius.round,
    boxShadow: `0px 0px 8px 2px ${palette.glow}`,
    pointerEvents: 'none',
  },
});
