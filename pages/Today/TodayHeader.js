import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import RoundButton from '../../components/buttons/RoundButton';
import HeaderBand from '../../components/layout/HeaderBand';
import {useScreen} from '../../components/layout/useScreen';
import Drawing from '../../components/pictures/Drawing';
import Copy from '../../components/text/Copy';
import {useLanguage, useToday} from '../../data/Store/hooks';
import {churchDayOf} from '../../logic/churchYear';
import {capitalise} from '../../logic/localization';
import {arrange} from '../../styles/arrange';
import {palette} from '../../styles/palette';

const VESTMENTS = {
  green: palette.emerald,
  violet: palette.violet,
  white: palette.vellum,
  red: palette.ruby,
};

export default function TodayHeader({onLanguage}) {
  const {t, formatDate} = useLanguage();
  const navigation = useNavigation();
  const {width, hasLargeText} = useScreen();
  const today = useToday();
  const season = useMemo(() => churchDayOf(today), [today]);
  return (
    <HeaderBand>
      {width >= 370 && !hasLargeText && <Drawing name="mark" width={52} />}
      <View style={arrange.fill}>
        {!hasLargeText && (
          <Copy role="heading" variant="head">
            {t('today.title')}
          </Copy>
        )}
        <Copy testID="today.date" variant="tag">
          {capitalise(formatDate(today, 'weekday'))}
        </Copy>
        <View style={styles.season}>
          <View
            style={[
              styles.vestment,
              {backgroundColor: VESTMENTS[season.colour]},
            ]}
          />
          <Copy style={arrange.shrink} testID="today.season" variant="caption">
            {t(`churchYear.${season.id}`)}
          </Copy>
        </View>
      </View>
      <RoundButton
        icon="language"
        label={t('common.language')}
        onPress={onLanguage}
        testID="today.language"
      />
      <RoundButton
        icon="lock"
        label={t('parent.title')}
        onPress={() => navigation.navigate('ParentZone')}
        testID="today.parentLock"
      />
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  season: {alignItems: 'center', flexDirection: 'row', gap: 6},
  vestment: {
    borderColor: palette.lead,
    borderRadius: 6,
    borderWidth: 1,
    height: 12,
    width: 12,
  },
});
