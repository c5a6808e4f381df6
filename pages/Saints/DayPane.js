import {StyleSheet, View} from 'react-native';
import Tappable from '../../components/buttons/Tappable';
import Icon from '../../components/pictures/Icon';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useSaved} from '../../data/Store/hooks';
import {dayOfFeast} from '../../logic/feastDays';
import {arrange} from '../../styles/arrange';
import {palette} from '../../styles/palette';

const GLASSES = [
  'sapphire',
  'sapphire',
  'emerald',
  'ruby',
  'sapphire',
  'violet',
  'sapphire',
  'sapphire',
  'emerald',
];

export default function DayPane({feast, isChosen, onPress}) {
  const {t, formatFeast} = useLanguage();
  const stars = useSaved('stars');
  const day = dayOfFeast(feast);
  const met = library.saintIdsOn(feast).map(id => id in stars);
  const isLit = met.includes(true) && !isChosen;
  const glass = isLit ? GLASSES[day % GLASSES.length] : 'linen';
  const marks = met.map((isMet, i) => (
    <Icon
      colour={isLit ? 'glow' : 'slate'}
      key={i}
      name={isMet ? 'star' : 'star-outline'}
      size={18}
    />
  ));
  return (
    <Tappable
      label={`${formatFeast(feast)}. ${t(met.includes(false) ? 'saint.starWaiting' : 'saint.starEarned')}`}
      onPress={onPress}
      style={[
        arrange.centre,
        styles.pane,
        {backgroundColor: palette[isChosen ? 'amber' : glass]},
      ]}
      testID={`calendar.day.${feast}`}>
      <Copy colour={isLit ? 'white' : 'lead'} keepsSize variant="label">
        {day}
      </Copy>
      {marks.length > 1 ? <View style={styles.stars}>{marks}</View> : marks}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pane: {
    boxShadow: 'inset 0px 0px 10px rgba(18, 41, 44, 0.2)',
    flex: 1,
    minHeight: 54,
  },
  stars: {flexDirection: 'row'},
});
