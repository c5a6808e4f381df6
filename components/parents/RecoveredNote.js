import {useLanguage, useSaved} from '../../data/Store/hooks';
import {dayOf} from '../../logic/days';
import Copy from '../text/Copy';

/** Lets a parent notice a recovery that was not theirs. */
export default function RecoveredNote() {
  const {t, formatDate} = useLanguage();
  const {pinRecoveredAt} = useSaved('settings');
  return (
    pinRecoveredAt !== null && (
      <Copy centred colour="bronze" testID="pin.recovered" variant="tag">
        {t('pin.recovered', {date: formatDate(dayOf(pinRecoveredAt), 'full')})}
      </Copy>
    )
  );
}
