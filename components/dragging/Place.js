import {StyleSheet} from 'react-native';
import {useLanguage} from '../../data/Store/hooks';
import {radius} from '../../styles/measures';
import {palette} from '../../styles/palette';
import Badge from './Badge';
import DropSpot from './DropSpot';

const UNANNOUNCED = {'aria-hidden': true, tabIndex: -1, testID: undefined};

/**
 * One of a puzzle's places. It glows under a carried card, and points itself
 * out after a miss. Where one place covers several spots, all but the first are `isEcho`.
 */
export default function Place({
  placing,
  place,
  label,
  isEcho,
  style,
  children,
  ...rest
}) {
  const {t} = useLanguage();
  const card = placing.cardAt(place);
  const isHinted = placing.hinted === place;
  const isPointedAt = isHinted && !isEcho;
  const state = isHinted ? t('placing.here') : card?.text;
  return (
    <DropSpot
      disabled={Boolean(card)}
      id={place.id}
      label={state ? `${label}. ${state}` : label}
      overStyle={styles.lit}
      style={[
        styles.place,
        style,
        isHinted && styles.lit,
        isPointedAt && styles.raised,
      ]}
      testID={`place.${place.id}`}
      {...(isEcho && UNANNOUNCED)}
      {...rest}>
      {children}
      {isPointedAt && <Badge kind="hinted" testID="placing.hint" />}
    </DropSpot>
  );
}

const styles = StyleSheet.create({
  place: {borderRadius: radius.inset},
  lit: {
    boxShadow: `0px 0px 0px 3px ${palette.amber}, 0px 0px 14px 4px ${palette.amber}99`,
  },
  raised: {zIndex: 1},
});
