import {StyleSheet} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import Copy from '../text/Copy';
import CardFace from './CardFace';
import PlaceRows from './PlaceRows';
import Socket from './Socket';
import {useCardColumns} from './useCardColumns';

const numberedSocket = ({place, number, card}) => (
  <Socket
    empty={
      <Copy colour="pine" variant="title">
        {number}
      </Copy>
    }
    style={(place.imageKey || place.emblem) && styles.pictured}>
    {card && (
      <>
        <Copy colour="bronze" variant="tag">
          {number}
        </Copy>
        <CardFace card={card} />
      </>
    )}
  </Socket>
);

/** Numbered places for cards that have an order. PlaceRows' props give it another look. */
export default function Ordering({placing, ...look}) {
  const {t} = useLanguage();
  return (
    <PlaceRows
      columns={useCardColumns(placing.places)}
      labelOf={({number}) => t('placing.place', {number})}
      placing={placing}
      renderPlace={numberedSocket}
      {...look}
    />
  );
}

const styles = StyleSheet.create({pictured: {minHeight: 130}});
