import {StyleSheet, View} from 'react-native';
import ForwardButton from '../../../components/buttons/ForwardButton';
import Footer from '../../../components/layout/Footer';
import {useScreen} from '../../../components/layout/useScreen';
import Picture from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {library} from '../../../data/Library';
import {useLanguage, useSaved} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {radius} from '../../../styles/measures';
import {palette} from '../../../styles/palette';

const ROOM_FOR_WORDS = 380;

/** The sheet pinned under the map, which opens the step where the lamp stands. */
export default function WalkOn({place, onOpen}) {
  const {t, locale} = useLanguage();
  const {hasLargeText} = useScreen();
  const hasBegun = useSaved('walk').place !== null;
  const {imageKey, title} = library.get('eucharist', place.id);
  return (
    <Footer style={styles.sheet}>
      {!hasLargeText && <Picture imageKey={imageKey} thumbnail width={52} />}
      <View style={arrange.fill}>
        <Copy colour="emerald" testID="walkMap.place" variant="tag">
          {place.caption}
        </Copy>
        {!hasLargeText && <Copy variant="name">{title[locale]}</Copy>}
      </View>
      <ForwardButton
        onPress={() => onOpen(place.id)}
        roomForWords={ROOM_FOR_WORDS}
        testID="walkMap.walkOn"
        text={t(hasBegun ? 'walk.walkOn' : 'walk.begin')}
        tone="teal"
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    alignItems: 'center',
    backgroundColor: palette.vellum,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    flexDirection: 'row',
  },
});
