import {useNavigation} from '@react-navigation/native';
import RowCard from '../../components/buttons/RowCard';
import Initial from '../../components/pictures/Initial';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';

export default function WordRow({day, heading, showsMeaning, testID}) {
  const {locale} = useLanguage();
  const navigation = useNavigation();
  const {term, clue} = library.wordOn(day);
  return (
    <RowCard
      onPress={() => navigation.navigate('Word', {day})}
      picture={
        <Initial letters={term[locale][0]} width={showsMeaning ? 84 : 44} />
      }
      testID={testID}>
      <Copy colour="violet" variant="tag">
        {heading}
      </Copy>
      <Copy testID={`${testID}.term`} variant="head">
        {term[locale]}
      </Copy>
      {showsMeaning && (
        <Copy colour="slate" variant="note">
          {clue[locale]}
        </Copy>
      )}
    </RowCard>
  );
}
