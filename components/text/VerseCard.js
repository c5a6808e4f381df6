import {StyleSheet, View} from 'react-native';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';
import {space} from '../../styles/measures';
import Card from '../layout/Card';
import Drawing from '../pictures/Drawing';
import Copy from './Copy';

export default function VerseCard({heading, reference, text, testID}) {
  const {t, locale} = useLanguage();
  return (
    <Card colour="vellum" testID={testID}>
      <Drawing height={36} name="bookmark" style={styles.bookmark} width={24} />
      <View style={styles.heading}>
        <Copy colour="ruby" variant="tag">
          {heading}
        </Copy>
        <Copy colour="slate" testID={`${testID}.reference`} variant="caption">
          {t('common.retold', {reference: library.cite(reference, locale)})}
        </Copy>
      </View>
      <Copy testID={`${testID}.text`} variant="name">
        {text[locale]}
      </Copy>
    </Card>
  );
}

const styles = StyleSheet.create({
  bookmark: {position: 'absolute', right: space.l, top: -space.xs},
  heading: {
    columnGap: space.s,
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginBottom: space.xs,
    marginRight: space.xl,
  },
});
