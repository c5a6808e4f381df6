import {useState} from 'react';
import {View} from 'react-native';
import Chips from '../../components/buttons/Chips';
import GridList from '../../components/layout/GridList';
import Page from '../../components/layout/Page';
import TallyCard from '../../components/layout/TallyCard';
import {useScreen} from '../../components/layout/useScreen';
import {library} from '../../data/Library';
import {useLanguage, useMedalCount} from '../../data/Store/hooks';
import {CRITERIA} from '../../logic/medals';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import MedalCard from './MedalCard';

export default function Medals() {
  const {t} = useLanguage();
  const {columnWidth, hasLargeText} = useScreen();
  const [kind, setKind] = useState('all');
  const [count, total] = [useMedalCount(), library.ids.medals.length];
  const top = (
    <View style={arrange.stack}>
      <TallyCard
        done={count}
        emblem="medal"
        testID="medals.counter"
        text={t('medals.count', {count, total})}
        total={total}
      />
      <Chips
        choices={['all', ...CRITERIA].map(id => ({
          id,
          text: t(`medals.kinds.${id}`),
        }))}
        chosen={kind}
        onChoose={setKind}
        testID="medals.kind"
      />
    </View>
  );
  return (
    <Page testID="medals" title={t('sections.medals')}>
      <GridList
        columns={Math.max(
          1,
          Math.floor(columnWidth / (hasLargeText ? 230 : 116)),
        )}
        gap={space.s}
        items={library
          .all('medals')
          .filter(
            ({criterionType}) => kind === 'all' || kind === criterionType,
          )}
        ListHeaderComponent={top}
        renderCell={medal => <MedalCard key={medal.id} medal={medal} />}
        rowHeight={270}
      />
    </Page>
  );
}
