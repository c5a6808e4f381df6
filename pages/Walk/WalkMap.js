import {ScrollView, StyleSheet, View} from 'react-native';
import RoundButton from '../../components/buttons/RoundButton';
import AfterFirstFrame from '../../components/layout/AfterFirstFrame';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import {useStillness} from '../../components/layout/useStillness';
import {useLanguage} from '../../data/Store/hooks';
import {arrange} from '../../styles/arrange';
import {space} from '../../styles/measures';
import Doors from './map/Doors';
import Garlands from './map/Garlands';
import {useGarlands} from './map/useGarlands';
import WalkOn from './map/WalkOn';
import {useWalkPlace} from './useWalkPlace';

export default function WalkMap({navigation}) {
  const {t} = useLanguage();
  const {isWide, columnWidth, hasLargeText} = useScreen();
  const isStill = useStillness();
  const place = useWalkPlace();
  const {map, scrolling} = useGarlands(place.id);
  const open = id => navigation.navigate('WalkStep', {id});
  const showDoors = (
    <RoundButton
      icon="menu-book"
      label={t('walk.more')}
      onPress={() => scrolling.ref.current.scrollToEnd({animated: !isStill})}
      testID="walkMap.more"
      tone="dark"
    />
  );
  return (
    <Page
      action={isWide || hasLargeText ? undefined : showDoors}
      isDark
      testID="walkMap"
      title={t('walk.title')}>
      <ScrollView
        contentContainerStyle={[styles.map, isWide && styles.spread]}
        tabIndex={0}
        {...scrolling}>
        <Garlands {...map} onOpen={open} placeId={place.id} />
        <View
          style={[arrange.stack, isWide ? styles.aside : {width: columnWidth}]}>
          <AfterFirstFrame>
            <Doors />
          </AfterFirstFrame>
        </View>
      </ScrollView>
      <WalkOn onOpen={open} place={place} />
    </Page>
  );
}

const styles = StyleSheet.create({
  map: {
    alignItems: 'center',
    gap: space.l,
    overflow: 'hidden',
    paddingBottom: space.l,
  },
  spread: {flexDirection: 'row', justifyContent: 'space-evenly'},
  aside: {width: 300},
});
