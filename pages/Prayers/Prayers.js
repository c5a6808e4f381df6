import {useState} from 'react';
import {View} from 'react-native';
import Chips from '../../components/buttons/Chips';
import ColumnList from '../../components/layout/ColumnList';
import Page from '../../components/layout/Page';
import LampNote from '../../components/text/LampNote';
import {library} from '../../data/Library';
import {useLanguage, useSaved} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import PrayerRow from './PrayerRow';

const CATEGORIES = ['classic', 'marian', 'moment'];

/** Favourites form the first group, as soon as there is one. */
function usePrayerGroups() {
  const favourites = useSaved('favourites');
  const [chosen, choose] = useState(null);
  const isFavourite = ({id}) => id in favourites;
  const all = library.all('prayers');
  const groups = all.some(isFavourite)
    ? ['favourites', ...CATEGORIES]
    : CATEGORIES;
  const group = groups.includes(chosen) ? chosen : groups[0];
  const prayers = all.filter(
    group === 'favourites' ? isFavourite : ({category}) => category === group,
  );
  return {groups, group, choose, prayers};
}

export default function Prayers({navigation}) {
  const {t} = useLanguage();
  const {groups, group, choose, prayers} = usePrayerGroups();
  function open(id) {
    choose(group);
    navigation.navigate('Prayer', {id});
  }
  const top = (
    <View style={arrange.stack}>
      <Chips
        choices={groups.map(id => ({id, text: t(`prayers.groups.${id}`)}))}
        chosen={group}
        onChoose={choose}
        testID="prayers.group"
      />
      <LampNote text={t(`prayers.about.${group}`)} />
    </View>
  );
  return (
    <Page testID="prayers" title={t('sections.prayers')}>
      <ColumnList
        data={prayers}
        ListHeaderComponent={top}
        renderItem={({item}) => <PrayerRow onOpen={open} prayer={item} />}
        rowHeight={130}
      />
    </Page>
  );
}
