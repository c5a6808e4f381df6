import {library} from '../../data/Library';
import {useLanguage, useSaved} from '../../data/Store/hooks';

/** The step where the child's lamp stands. */
export function useWalkPlace() {
  const {t} = useLanguage();
  const ids = library.ids.eucharist;
  const index = Math.max(0, ids.indexOf(useSaved('walk').place));
  return {
    id: ids[index],
    index,
    caption: t('walk.step', {number: index + 1, total: ids.length}),
  };
}
