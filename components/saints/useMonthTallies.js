import {useMemo} from 'react';
import {library} from '../../data/Library';
import {useSaved} from '../../data/Store/hooks';
import {feastsOfMonth} from '../../logic/feastDays';
import {range} from '../../logic/lists';

const SAINTS_BY_MONTH = range(12).map(i =>
  feastsOfMonth(i + 1).flatMap(library.saintIdsOn),
);

/** `{done, total}` saints met, for each month from January. */
export function useMonthTallies() {
  const stars = useSaved('stars');
  return useMemo(
    () =>
      SAINTS_BY_MONTH.map(ids => ({
        done: ids.filter(id => id in stars).length,
        total: ids.length,
      })),
    [stars],
  );
}
