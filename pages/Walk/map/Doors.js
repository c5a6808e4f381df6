import {useNavigation} from '@react-navigation/native';
import RowCard from '../../../components/buttons/RowCard';
import Pane from '../../../components/pictures/Pane';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';

const DOORS = [
  {id: 'rehearsal', route: 'Rehearsal', hue: 'sapphire', emblem: 'speech'},
  {id: 'things', route: 'ChurchThings', hue: 'ruby', emblem: 'chalice'},
  {id: 'window', route: 'WalkEnd', hue: 'violet', emblem: 'sun'},
];

/** What else opens from the map. */
export default function Doors() {
  const {t} = useLanguage();
  const navigation = useNavigation();
  return DOORS.map(({id, route, ...pane}) => (
    <RowCard
      key={id}
      onPress={() => navigation.navigate(route)}
      picture={<Pane {...pane} size={60} />}
      testID={`walkMap.${id}`}>
      <Copy variant="name">{t(`walk.${id}.title`)}</Copy>
      <Copy colour="slate" variant="caption">
        {t(`walk.${id}.about`)}
      </Copy>
    </RowCard>
  ));
}
