import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Card from '../../components/layout/Card';
import GridList from '../../components/layout/GridList';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import Backdrop from '../../components/pictures/Backdrop';
import Picture from '../../components/pictures/Picture';
import Popup from '../../components/popups/Popup';
import Copy from '../../components/text/Copy';
import LampNote from '../../components/text/LampNote';
import {library} from '../../data/Library';
import {useLanguage} from '../../data/Store/hooks';
import {space, widths} from '../../styles/measures';
import {palette} from '../../styles/palette';

/** A thing in the light of its own niche. */
function Alcove({picture, width}) {
  const arch = {
    borderTopLeftRadius: width,
    borderTopRightRadius: width,
    padding: width / 6,
    paddingTop: width / 4,
  };
  return (
    <View style={[styles.alcove, arch]}>
      <Backdrop name="glow" />
      <Picture imageKey={picture} width={width} />
    </View>
  );
}

/** The picture glossary. A tap tells what each thing is for. */
export default function ChurchThings() {
  const {t, locale} = useLanguage();
  const {columnWidth, hasLargeText} = useScreen();
  const [shown, setShown] = useState();
  const popup = shown && (
    <Popup
      icon="church"
      onClose={() => setShown()}
      testID="things.popup"
      title={shown.name[locale]}>
      <Alcove picture={shown.picture} width={hasLargeText ? 88 : 144} />
      <Copy centred testID="things.text">
        {shown.text[locale]}
      </Copy>
    </Popup>
  );
  const cell = thing => (
    <Card
      key={thing.id}
      onPress={() => setShown(thing)}
      style={styles.thing}
      testID={`things.${thing.id}`}>
      <Alcove picture={thing.picture} width={columnWidth < 340 ? 88 : 104} />
      <Copy centred variant="name">
        {thing.name[locale]}
      </Copy>
    </Card>
  );
  const phoneColumns = hasLargeText ? 1 : 2;
  return (
    <Page popup={popup} testID="things" title={t('walk.things.title')}>
      <GridList
        columns={phoneColumns + (columnWidth < widths.column ? 0 : 1)}
        items={library.all('things')}
        ListHeaderComponent={<LampNote text={t('walk.things.how')} />}
        renderCell={cell}
        rowHeight={220}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  alcove: {
    alignSelf: 'center',
    backgroundColor: palette.nave,
    overflow: 'hidden',
  },
  thing: {
    flexGrow: 1,
    gap: space.s,
    paddingHorizontal: space.xs,
    paddingVertical: space.m,
  },
});
