import RowCard from '../../components/buttons/RowCard';
import Icon from '../../components/pictures/Icon';
import Pane from '../../components/pictures/Pane';
import Copy from '../../components/text/Copy';
import {useLanguage, useSaved} from '../../data/Store/hooks';

const HUES = {classic: 'violet', marian: 'sapphire', moment: 'teal'};

/** A prayer for a real moment is listed by the feeling that calls for it. */
export default function PrayerRow({
  prayer: {id, category, emblem, title, feeling},
  onOpen,
}) {
  const {locale} = useLanguage();
  const isFavourite = id in useSaved('favourites');
  return (
    <RowCard
      mark={isFavourite ? <Icon colour="ruby" name="favorite" /> : undefined}
      onPress={() => onOpen(id)}
      picture={<Pane emblem={emblem} hue={HUES[category]} size={64} />}
      testID={`prayers.row.${id}`}>
      <Copy variant="name">{(feeling ?? title)[locale]}</Copy>
      {feeling && (
        <Copy colour="slate" variant="caption">
          {title[locale]}
        </Copy>
      )}
    </RowCard>
  );
}
