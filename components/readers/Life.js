import {View} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import Copy from '../text/Copy';
import Paragraphs from '../text/Paragraphs';

/** A name, a few words beneath it, and its story. */
export default function Life({name, epithet, story, testID}) {
  const {locale} = useLanguage();
  return (
    <>
      <View>
        <Copy role="heading" testID={`${testID}.name`} variant="title">
          {name[locale]}
        </Copy>
        <Copy colour="bronze" variant="smallLabel">
          {epithet[locale]}
        </Copy>
      </View>
      <Paragraphs testID={`${testID}.story`} text={story[locale]} />
    </>
  );
}
