import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Chips from '../../components/buttons/Chips';
import RoundButton from '../../components/buttons/RoundButton';
import Card from '../../components/layout/Card';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import Rosette from '../../components/saints/Rosette';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useTally, useToday} from '../../data/Store/hooks';
import {feastOn} from '../../logic/feastDays';
import {arrange} from '../../styles/arrange';
import {space, target} from '../../styles/measures';
import Calendar from './Calendar';
import SaintList from './SaintList';

function ViewBar({view, navigation}) {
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
        onChoose={id => navigation.setParams({view: id, isSearching: false})}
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
  const [openedOn] = useState(feastOn(useToday()));
  const {view = 'calendar', feast = openedOn, isSearching} = route.params ?? {};
  const bar = <ViewBar navigation={navigation} view={view} />;
  const search = (
    <RoundButton
      icon="search"
      label={t('saints.search')}
      onPress={() => navigation.setParams({view: 'list', isSearching: true})}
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
          onChoose={other => navigation.setParams({feast: other})}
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
