import PillButton from '../../../../components/buttons/PillButton';
import {useLanguage} from '../../../../data/Store/hooks';
import TraySheet from '../TraySheet';
import {useStage} from './useStage';

/** The sheet that holds the lamp's `note` and the cards, and then the way on. */
export default function Tray({turn, note, children}) {
  const {t} = useLanguage();
  const {isBeside} = useStage();
  const {placing, index, count, onNext} = turn;
  return (
    <TraySheet isBeside={isBeside}>
      {note}
      {placing.isComplete ? (
        <PillButton
          iconAfter="arrow-forward"
          onPress={onNext}
          testID="placing.next"
          text={t(index + 1 < count ? 'common.continue' : 'common.finish')}
          tone="gold"
        />
      ) : (
        children
      )}
    </TraySheet>
  );
}
