import {useMemo} from 'react';
import {library} from '../../../data/Library';
import {useLanguage} from '../../../data/Store/hooks';
import {activityIn} from '../../../logic/walk/words';
import Choose from './Choose';
import Discover from './Discover';
import Match from './Match';
import Order from './Order';
import SetOut from './SetOut';
import Still from './Still';
import Trace from './Trace';

const BOARDS = {
  discover: Discover,
  order: Order,
  match: Match,
  choose: Choose,
  place: SetOut,
  still: Still,
};

/** A step's hands-on moment. Nothing that the child does in it is scored or stored. */
export default function Activity({activity, onComplete}) {
  const {locale} = useLanguage();
  const worded = useMemo(
    () => activityIn(locale, activity, library.all('responses')),
    [activity, locale],
  );
  const Board = activity.trace ? Trace : BOARDS[activity.kind];
  return <Board activity={worded} key={locale} onComplete={onComplete} />;
}
