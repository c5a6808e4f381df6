import {useScreen} from '../../components/layout/useScreen';
import {useLanguage, useToday} from '../../data/Store/hooks';
import WordRow from '../Word/WordRow';

export default function WordCard() {
  const {t} = useLanguage();
  const {isWide} = useScreen();
  return (
    <WordRow
      day={useToday()}
      heading={t('word.title')}
      showsMeaning={isWide}
      testID="today.word"
    />
  );
}
