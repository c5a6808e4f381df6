import {StyleSheet, View} from 'react-native';
import Tappable from '../../components/buttons/Tappable';
import Icon from '../../components/pictures/Icon';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useSaved} from '../../data/Store/hooks';
import {dayOfFeast} from '../../logic/feastDays';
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

function Stars({met, isLit}) {
  return (
    <View style={styles.stars}>
      {met.map((isMet, i) => (
        <Icon
          colour={isLit ? 'glow' : 'slate'}
          key={i}
          name={isMet ? 'star' : 'star-outline'}
          size={18}
        />
      ))}
    </View>
  );
}

export default function DayPane({feast, isChosen, hasStars, onPress}) {
  const {t, formatFeast} = useLanguage();
  const stars = useSaved('stars');
  const day = dayOfFeast(feast);
  const met = library.saintIdsOn(feast).map(id => id in stars);
  const isLit = met.includes(true) && !isChosen;
  const glass = isLit ? GLASSES[day % GLASSES.length] : 'linen';
  return (
    <Tappable
      label={`${formatFeast(feast)}. ${t(met.includes(false) ? 'saint.starWaiting' : 'saint.starEarned')}`}
      onPress={onPress}
      style={[
        styles.pane,
        {backgroundColor: palette[isChosen ? 'amber' : glass]},
      ]}
      testID={`calendar.day.${feast}`}>
      <Copy colour={isLit ? 'white' : 'lead'} keepsSize variant="label">
        {day}
      </Copy>
      {hasStars && <Stars isLit={isLit} met={met} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pane: {
    alignItems: 'center',
    boxShadow: 'inset 0px 0px 10px rgba(18, 41, 44, 0.2)',
    flex: 1,
    minHeight: 54,
    paddingTop: 6,
  },
  stars: {flexDirection: 'row'},
});
