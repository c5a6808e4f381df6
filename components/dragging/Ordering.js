import {useLanguage} from '../../data/Store/hooks';
import PlaceRows from './PlaceRows';

/** Numbered places for cards that have an order. It takes PlaceRows' props. */
export default function Ordering(props) {
  const {t} = useLanguage();
  return (
    <PlaceRows
      labelOf={({number}) => t('placing.place', {number})}
      {...props}
    />
  );
}
