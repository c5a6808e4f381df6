import DragArea from '../../../components/dragging/DragArea';
import Panel from '../step/Panel';
import Guide from './Guide';
import Tray from './Tray';

/** Places on the stage, given as `children`, and the cards that belong in them. */
export default function CardBoard({placing, children, ...guideProps}) {
  const {missed, isComplete, drop} = placing;
  return (
    <DragArea offeredId={missed?.id} onDrop={drop}>
      <Panel stage={children}>
        <Tray placing={placing}>
          <Guide hint={missed?.hint} isComplete={isComplete} {...guideProps} />
        </Tray>
      </Panel>
    </DragArea>
  );
}
