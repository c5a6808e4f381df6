import {useState} from 'react';
import {useGate} from '../../components/parents/useGate';
import {useServices} from '../../data/services';
import {useActions} from '../../data/Store/hooks';

/** A link goes through the gate, then the connectivity check, then to its page. */
export function useGatedLinks(navigation) {
  const {isOnline} = useServices();
  const {raiseNotice} = useActions();
  const [factors, askAnother] = useGate('link');
  const [linkId, setLinkId] = useState(null);

  function close() {
    setLinkId(null);
    askAnother();
  }

  async function answer(isRight) {
    close();
    if (!isRight) {
      return;
    }
    if (await isOnline()) {
      navigation.navigate('OutsidePage', {linkId});
    } else {
      raiseNotice('offline');
    }
  }

  return {factors: linkId && factors, ask: setLinkId, answer, close};
}
