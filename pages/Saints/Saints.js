import {StyleSheet, View} from 'react-native';
import Chips from '../../components/buttons/Chips';
import RoundButton from '../../components/buttons/RoundButton';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import Rosette from '../../components/saints/Rosette';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useTally} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space, target} from '../../styles/measures';
import Calendar from './Calendar';
import {useSaintsView} from './logic';
import SaintList from './SaintList';

function ViewBar({view, onChoose, navigation}) {
  const {t} = useLanguage();
  const {width, hasLargeText} = useScreen();
  const isTight = width < 360 && !hasLargeText;
  const [count, total] = [useTally('stars'), library.ids.saints.length];
  return (
    <View style={arrange.wrappingRow}>
      <Chips
        choices={['calendar', 'list'].map(id => ({
          id,
          text: t(`saints.${id}`),
        }))}
        chosen={view}
        onChoose={onChoose}
        style={styles.views}
        testID="saints.view"
      />
      <Card
        label={`${t('rose.title')}. ${t('saints.starsOf', {count, total})}`}
        onPress={() => navigation.navigate('RoseWindow', {}, {pop: true})}
        style={[isTight ? arrange.centre : arrange.tightRow, styles.counter]}>
        <Rosette size={isTight ? 22 : 34} />
        <Copy
          colour="pine"
          testID="saints.counter"
          variant="tag">{`${count}/${total}`}</Copy>
      </Card>
    </View>
  );
}

export default function Saints({route, navigation}) {
  const {t} = useLanguage();
  const [{view, feast, isSearching}, show] = useSaintsView(route.params);
  const bar = (
    <ViewBar
      navigation={navigation}
      onChoose={id => show({view: id, isSearching: false})}
      view={view}
    />
  );
  const search = (
    <RoundButton
      icon="search"
      label={t('saints.search')}
      onPress={() => show({view: 'list', isSearching: true})}
      testID="saints.find"
    />
  );
  return (
    <Page
      action={view === 'calendar' ? search : undefined}
      testID="saints"
      title={t('sections.saints')}>
      {view === 'calendar' ? (
        <Calendar
          bar={bar}
          feast={feast}
          onChoose={other => show({feast: other})}
        />
      ) : (
        <SaintList bar={bar} isSearching={isSearching} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  views: {flexGrow: 1, flexShrink: 1},
  counter: {
    borderRadius: target.least / 2,
    minHeight: target.least,
    padding: space.xs,
    paddingHorizontal: space.s,
  },
});
