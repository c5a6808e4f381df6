import {StyleSheet, View} from 'react-native';
import Card from '../../components/layout/Card';
import GridList from '../../components/layout/GridList';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import Picture from '../../components/pictures/Picture';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import WalkCard from '../Walk/WalkCard';

export default function MaryAndEucharist({navigation}) {
  const {t, locale} = useLanguage();
  const {columnWidth, hasLargeText} = useScreen();
  const top = (
    <View style={arrange.stack}>
      <WalkCard testID="mary.walk" />
      <View>
        <Copy role="heading" variant="head">
          {t('mary.titles')}
        </Copy>
        <Copy colour="slate" variant="note">
          {t('mary.about')}
        </Copy>
      </View>
    </View>
  );
  const cell = ({id, imageKey, title}) => (
    <Card
      key={id}
      onPress={() => navigation.navigate('MarianTitle', {id})}
      style={styles.title}
      testID={`mary.title.${id}`}>
      <Picture imageKey={imageKey} thumbnail width={120} />
      <Copy centred variant="name">
        {title[locale]}
      </Copy>
    </Card>
  );
  return (
    <Page testID="mary" title={t('sections.mary')}>
      <GridList
        columns={Math.max(
          1,
          Math.floor(columnWidth / (hasLargeText ? 280 : 144)),
        )}
        items={library.all('mary')}
        ListHeaderComponent={top}
        renderCell={cell}
        rowHeight={280}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  title: {
    alignItems: 'center',
    borderTopLeftRadius: 80,
    borderTopRightRadius: 80,
    flexGrow: 1,
    gap: space.s,
    paddingHorizontal: space.xs,
    paddingVertical: space.m,
  },
});
