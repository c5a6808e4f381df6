import {useDeferredValue, useMemo, useState} from 'react';
import {library} from '../../data/Library';
import {useLanguage, useSaved} from '../../data/Store/hooks';
import {foldText, matchesTerms, searchTerms} from '../../logic/search';

export const FILTERS = ['all', 'starred', 'unstarred'];

export function useSaintSearch() {
  const {locale} = useLanguage();
  const stars = useSaved('stars');
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState('all');
  const query = useDeferredValue(typed);

  const saints = useMemo(() => {
    const terms = searchTerms(query);
    const isWanted = ({id}) =>
      filter === 'all' || id in stars === (filter === 'starred');
    const isSought = ({name}) =>
      !query || matchesTerms(foldText(name[locale]), terms);
    return library.all('saints').filter(isWanted).filter(isSought);
  }, [locale, query, filter, stars]);

  return {
    typed,
    setTyped,
    filter,
    setFilter,
    saints,
    whyEmpty: query.trim() ? 'search' : filter,
  };
}
