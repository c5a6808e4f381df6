import {memo} from 'react';
import {useLanguage, useSaved} from '../../data/Store/hooks';
import {feastOf} from '../../logic/feastDays';
import RowCard from '../buttons/RowCard';
import Picture from '../pictures/Picture';
import Star from '../pictures/Star';
import Copy from '../text/Copy';

/** `heading` replaces the feast date. `onOpen` is given the saint's id. */
function SaintRow({saint, heading, pictureWidth = 52, colour, onOpen, testID}) {
  const {t, locale, formatFeast} = useLanguage();
  const isMet = saint.id in useSaved('stars');
  const above = heading ?? formatFeast(feastOf(saint));
  return (
    <RowCard
      colour={colour}
      label={[
        above,
        saint.name[locale],
        t(isMet ? 'saint.starEarned' : 'saint.starWaiting'),
      ].join('. ')}
      mark={<Star isLit={isMet} size={30} />}
      onPress={() => onOpen(saint.id)}
      picture={
        <Picture imageKey={saint.imageKey} thumbnail width={pictureWidth} />
      }
      testID={testID}>
      <Copy colour="ruby" variant="tag">
        {above}
      </Copy>
      <Copy testID={`${testID}.name`} variant="name">
        {saint.name[locale]}
      </Copy>
    </RowCard>
  );
}

export default memo(SaintRow);
