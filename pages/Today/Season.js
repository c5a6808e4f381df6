import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Copy from '../../components/text/Copy';
import {useLanguage, useToday} from '../../data/Store/hooks';
import {churchDayOf} from '../../logic/churchYear';
import {arrange} from '../../styles/arrange';
import {palette} from '../../styles/palette';

const VESTMENTS = {
  green: palette.emerald,
  violet: palette.violet,
  white: palette.vellum,
  red: palette.ruby,
};

/** Where today falls in the Church's year, beside the colour that the priest wears. */
export default function Season() {
  const {t} = useLanguage();
  const today = useToday();
  const season = useMemo(() => churchDayOf(today), [today]);
  return (
    <View style={styles.season}>
      <View
        style={[styles.vestment, {backgroundColor: VESTMENTS[season.colour]}]}
      />
      <Copy style={arrange.shrink} testID="today.season" variant="caption">
        {t(`churchYear.${season.id}`)}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  season: {alignItems: 'center', flexDirection: 'row', gap: 6, zIndex: 1},
  vestment: {
    borderColor: palette.lead,
    borderRadius: 6,
    borderWidth: 1,
    height: 12,
    width: 12,
  },
});
