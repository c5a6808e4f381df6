import {useEffect, useState} from 'react';
import {useOnBackground} from '../../components/parents/useOnBackground';
import {usePause} from '../../data/Store/hooks';

/** Which popup is open. The zone starts behind `pin`, and returns there on leaving or in the background. */
export function useParentZone(navigation) {
  const [popup, setPopup] = useState('pin');
  useOnBackground(() => setPopup('pin'));
  useEffect(
    () => navigation.addListener('focus', () => setPopup('pin')),
    [navigation],
  );
  // Unlocking time-up grants minutes only, so it must not uncover an open zone.
  const isTimeUp = usePause() === 'timeUp';
  useEffect(() => {
    if (isTimeUp && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isTimeUp, navigation]);
  return {popup, open: setPopup, close: () => setPopup(null)};
}
