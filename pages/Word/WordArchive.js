import ColumnList from '../../components/layout/ColumnList';
import Page from '../../components/layout/Page';
import {library} from '../../data/Library';
import {useLanguage, useSaved, useToday} from '../../data/Store/hooks';
import {archiveDays} from '../../logic/dailyPicks';
import {capitalise} from '../../logic/localization';
import WordRow from './WordRow';

export default function WordArchive() {
  const {t, formatDate} = useLanguage();
  const today = useToday();
  const {installDate} = useSaved('settings');
  return (
    <Page testID="archive" title={t('word.archive')}>
      <ColumnList
        data={archiveDays(
          today,
          installDate ?? today,
          library.ids.words.length,
        )}
        keyExtractor={day => day}
        renderItem={({item}) => (
          <WordRow
            day={item}
            heading={capitalise(formatDate(item, 'weekday'))}
            testID={`archive.${item}`}
          />
        )}
        rowHeight={100}
      />
    </Page>
  );
}
