import {useState} from 'react';
import {library} from '../../data/Library';
import {useActions, useSaved} from '../../data/Store/hooks';
import {feastOf} from '../../logic/feastDays';

export function useSaint({params: {id}}, navigation) {
  const {meetSaint} = useActions();
  const [justMetId, setJustMetId] = useState(null);
  const saint = library.get('saints', id);
  const feast = feastOf(saint);
  const isMet = id in useSaved('stars');

  function show(otherId) {
    setJustMetId(null);
    navigation.setParams({id: otherId});
  }

  return {
    saint,
    feast,
    isMet,
    isCelebrating: justMetId === id,
    companion: library.saintsOn(feast).find(other => other.id !== id),
    stories: library
      .all('stories')
      .filter(story => story.saintIds.includes(id)),
    show,
    showFeast: other => show(library.saintIdsOn(other)[0]),
    meet() {
      if (!isMet) {
        meetSaint(id);
        setJustMetId(id);
      }
    },
    backToStory: () => setJustMetId(null),
  };
}
