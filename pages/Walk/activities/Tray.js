import {StyleSheet, View} from 'react-native';
import CardFace from '../../../components/dragging/CardFace';
import Hand from '../../../components/dragging/Hand';
import {useCardColumns} from '../../../components/dragging/useCardColumns';
import {useHasLargeText} from '../../../components/layout/useScreen';
import Picture from '../../../components/pictures/Picture';
import Copy from '../../../components/text/Copy';
import {useLanguage} from '../../../data/Store/hooks';
import {arrange} from '../../../styles/arrange';
import {space} from '../../../styles/measures';
import {usePanel} from '../step/usePanel';

/** The cards still to place. A short screen offers a row at a time, to keep their places in view. */
function Cards({placing}) {
  const {width, isShort, isWide} = usePanel();
  const hasLargeText = useHasLargeText();
  const {places} = placing;
  const fitting = useCardColumns(places, width);
  // Cards that are all the same need no names, and so fit in one row.
  const areAlike = places.every(({text}) => text === places[0].text);
  const columns = areAlike ? places.length : fitting;
  const share = width / columns;

  const named = card => (
    <CardFace
      card={card}
      pictureWidth={
        isShort
          ? 44
          : Math.min(share * 0.68, places.length > 4 && !isWide ? 56 : 84)
      }
    />
  );
  const unnamed = ({imageKey, text}) => (
    <View aria-label={text} role="img" style={arrange.centre}>
      <Picture
        imageKey={imageKey}
        width={Math.min(share - 14, isShort ? 56 : 80)}
      />
    </View>
  );
  return (
    <Hand
      columns={columns}
      placing={placing}
      renderCard={areAlike ? unnamed : named}
      size={isShort || hasLargeText ? columns : undefined}
    />
  );
}

/** The lamp's words, as `children`, and the cards. Large words go second, to leave the cards near their places. */
export default function Tray({placing, children}) {
  const {t} = useLanguage();
  const hasLargeText = useHasLargeText();
  const cards = !placing.isComplete && <Cards placing={placing} />;
  return (
    <>
      {hasLargeText && cards}
      {children}
      {!hasLargeText && cards}
      {cards && (
        <Copy centred colour="slate" style={styles.how} variant="caption">
          {t('walk.howToPlace')}
        </Copy>
      )}
    </>
  );
}

const styles = StyleSheet.create({how: {paddingBottom: space.xs, zIndex: -1}});
