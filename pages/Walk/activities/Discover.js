import {useState} from 'react';
import Tappable from '../../../components/buttons/Tappable';
import Badge from '../../../components/dragging/Badge';
import {withTouch} from '../../../logic/walk/activities';
import {frameOf} from '../../../logic/walk/scenes';
import {target} from '../../../styles/measures';
import Panel from '../step/Panel';
import {usePanel} from '../step/usePanel';
import Guide from './Guide';
import Scene, {Resting, Ring} from './Scene';
import Views from './Views';

function Spot({spot, sceneWidth, isFound, isRinged, onPress}) {
  const {id, box, name, shows} = spot;
  return (
    <>
      <Tappable
        aria-checked={isFound}
        label={name}
        onPress={onPress}
        role="checkbox"
        style={frameOf(box, sceneWidth, target.least)}
        testID={`spot.${id}`}>
        {!shows && (isFound || isRinged) && <Ring isLit={isFound} />}
        {!shows && isFound && <Badge kind="placed" />}
      </Tappable>
      {shows && isFound && (
        <Resting
          box={shows.box}
          imageKey={shows.picture}
          sceneWidth={sceneWidth}
        />
      )}
    </>
  );
}

/** Things to find and touch, in one window or in several. */
export default function Discover(props) {
  const {views, isSearch} = props.activity;
  const [foundIds, setFoundIds] = useState([]);
  const [{view, last, hasStrayed}, setLook] = useState({view: views[0]});
  const {sceneWidth} = usePanel();
  const width = views.length > 1 ? sceneWidth(210, 184) : sceneWidth(170, 240);
  const isFound = ({id}) => foundIds.includes(id);
  const isSearched = ({spots}) => spots.every(isFound);

  function find(spot) {
    setFoundIds(withTouch(foundIds, spot.id));
    setLook({view, last: spot});
  }

  const stage = (
    <Scene
      imageKey={view.scene}
      onStray={() => !isSearched(view) && setLook({view, hasStrayed: true})}
      width={width}>
      {view.spots.map(spot => (
        <Spot
          isFound={isFound(spot)}
          isRinged={!isSearch || hasStrayed}
          key={spot.id}
          onPress={() => find(spot)}
          sceneWidth={width}
          spot={spot}
        />
      ))}
    </Scene>
  );
  return (
    <Panel stage={stage}>
      <Guide
        hint={hasStrayed ? view.hint : undefined}
        isComplete={views.every(isSearched)}
        lead={last && `${last.name}.`}
        note={last?.note}
        {...props}
      />
      {views.length > 1 && (
        <Views
          isSearched={isSearched}
          onShow={other => setLook({view: other})}
          shown={view}
          views={views}
        />
      )}
    </Panel>
  );
}
