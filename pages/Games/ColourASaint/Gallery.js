import {StyleSheet, View} from 'react-native';
import Card from '../../../components/layout/Card';
import ColumnList from '../../../components/layout/ColumnList';
import {useScreen} from '../../../components/layout/useScreen';
import Pane from '../../../components/pictures/Pane';
import {PICTURE_RATIO} from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {library} from '../../../data/Library';
import {useLanguage, useSaved} from '../../../data/Store/hooks';
import {sortGallery} from '../../../logic/games/colourASaint';
import {inRowsOf} from '../../../logic/lists';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import PageTile from './PageTile';

export default function Gallery({onChoose}) {
  const {t} = useLanguage();
  const {columnWidth, hasLargeText} = useScreen();
  const colouring = useSaved('colouring');
  const columns = Math.floor(columnWidth / (hasLargeText ? 240 : 140)) || 1;
  const width = Math.floor((columnWidth + space.m) / columns - space.m);
  const sections = sortGallery(library.all('colouring'), colouring);
  const rows = Object.entries(sections).flatMap(([section, all]) =>
    inRowsOf(columns, all).map((pages, row) => ({
      key: pages[0].id,
      section,
      pages,
      isFirst: row === 0,
    })),
  );

  const renderRow = ({item: {section, pages, isFirst}}) => (
    <View style={arrange.stack}>
      {isFirst && (
        <Copy role="heading" testID={`colouring.${section}`} variant="head">
          {t(`games.colour-a-saint.sections.${section}`, {
            total: sections[section].length,
          })}
        </Copy>
      )}
      <View style={styles.row}>
        {pages.map(page => (
          <PageTile
            fills={section === 'own' ? colouring[page.id].fills : null}
            key={page.id}
            onChoose={onChoose}
            page={page}
            width={width}
          />
        ))}
      </View>
    </View>
  );

  return (
    <ColumnList
      ListHeaderComponent={
        <Card colour="nave" style={arrange.row}>
          {!hasLargeText && <Pane emblem="palette" hue="violet" size={64} />}
          <Copy
            colour="linen"
            style={arrange.fill}
            testID="game.how"
            variant="note">
            {t('games.colour-a-saint.how')}
          </Copy>
        </Card>
      }
      data={rows}
      renderItem={renderRow}
      rowHeight={width * PICTURE_RATIO + 2 * space.xl}
      testID="colouring.gallery"
      windowSize={3}
    />
  );
}

const styles = StyleSheet.create({row: {flexDirection: 'row', gap: space.m}});
