import {View} from 'react-native';
import Chips from '../../components/buttons/Chips';
import Field from '../../components/inputs/Field';
import ColumnList from '../../components/layout/ColumnList';
import SaintRow from '../../components/saints/SaintRow';
import {useOpenSaint} from '../../components/saints/useOpenSaint';
import LampNote from '../../components/text/LampNote';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {FILTERS, useSaintSearch} from './logic';

export default function SaintList({bar, isSearching}) {
  const {t} = useLanguage();
  const openSaint = useOpenSaint();
  const {typed, setTyped, filter, setFilter, saints, whyEmpty} =
    useSaintSearch();
  const controls = (
    <View style={arrange.stack}>
      {bar}
      <Field
        autoFocus={isSearching}
        enterKeyHint="search"
        icon="search"
        label={t('saints.search')}
        onChangeText={setTyped}
        testID="saints.search"
        value={typed}
      />
      <Chips
        choices={FILTERS.map(id => ({id, text: t(`saints.filters.${id}`)}))}
        chosen={filter}
        onChoose={setFilter}
        testID="saints.filter"
      />
    </View>
  );
  return (
    <ColumnList
      data={saints}
      ListEmptyComponent={
        saints.length ? null : (
          <LampNote
            testID="saints.empty"
            text={t(`saints.empty.${whyEmpty}`)}
          />
        )
      }
      ListHeaderComponent={controls}
      renderItem={({item}) => (
        <SaintRow
          onOpen={openSaint}
          saint={item}
          testID={`saints.row.${item.id}`}
        />
      )}
      rowHeight={130}
    />
  );
}
