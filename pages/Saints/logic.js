import {useDeferredValue, useMemo, useState} from 'react';
import {library} from '../../data/Library';
import {useLanguage, useSaved, useToday} from '../../data/Store/hooks';
import {feastOn} from '../../logic/feastDays';
import {foldText, matchesTerms, searchTerms} from '../../logic/search';

export const FILTERS = ['all', 'starred', 'unstarred'];

/**
 * What the page shows. It is kept out of the route, whose every change renders
 * the navigator; a link to the page starts it afresh from the link's `params`.
 */
export function useSaintsView(params) {
  const today = useToday();
  const afresh = {
    params,
    view: 'calendar',
    feast: params?.feast ?? feastOn(today),
  };
  const [shown, setShown] = useState(afresh);
  if (shown.params !== params) {
    setShown(afresh);
  }
  return [shown, change => setShown(before => ({...before, ...change}))];
}

export function useSaintSearch() {
  const {locale} = useLanguage();
  const stars = useSaved('stars');
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState('all');
  const query = useDeferredValue(typed);

  const hasQuery = query !== '';
  const names = useMemo(
    () =>
      hasQuery && library.all('saints').map(({name}) => foldText(name[locale])),
    [hasQuery, locale],
  );
  const saints = useMemo(() => {
    const terms = searchTerms(query);
    const isSought = (_, i) => !names || matchesTerms(names[i], terms);
    const isWanted = ({id}) =>
      filter === 'all' || id in stars === (filter === 'starred');
    return library.all('saints').filter(isSought).filter(isWanted);
  }, [names, query, filter, stars]);

  return {
    typed,
    setTyped,
    filter,
    setFilter,
    saints,
    whyEmpty: query.trim() ? 'search' : filter,
  };
}
