// Keeps the store and the device's storage in step.
import {useEffect, useState} from 'react';
import {createRepository} from '../Repository';
import {useServices} from '../services';

const REREAD_MS = 3000;

export function usePersistence(
  {saved, unread, isResetPending, saveRetries},
  send,
) {
  const {storage, clock, foreground} = useServices();
  const [repository] = useState(() => createRepository(storage));

  useEffect(() => {
    repository
      .load()
      .then(loaded =>
        send('launched', {...loaded, isActive: foreground.isActive()}),
      );
  }, [repository, foreground, send]);

  // An unread key is read again at every change, and meanwhile on a timer.
  useEffect(() => {
    let cancel;
    function reread() {
      unread.forEach(key =>
        repository.read(key).then(
          stored => send('keyRecovered', {key, stored}),
          () => send('saveFailed'),
        ),
      );
      cancel = clock.schedule(reread, REREAD_MS);
    }
    if (unread.length) {
      reread();
    }
    return () => cancel?.();
  }, [repository, clock, send, saved, unread, saveRetries]);

  useEffect(() => {
    if (!saved) {
      return;
    }
    repository.save({saved, unread}).then(isStored => {
      if (!isStored) {
        send('saveFailed');
        return;
      }
      if (isResetPending) {
        send('resetStored');
      }
      if (!unread.length) {
        send('saveSucceeded');
      }
    });
  }, [repository, send, saved, unread, isResetPending, saveRetries]);
}
