import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import RoundButton from '../../components/buttons/RoundButton';
import HeaderBand from '../../components/layout/HeaderBand';
import {useScreen} from '../../components/layout/useScreen';
import Drawing from '../../components/pictures/Drawing';
import Copy from '../../components/text/Copy';
import {useLanguage, useToday} from '../../data/Store/hooks';
import {capitalise} from '../../logic/localization';
import {arrange} from '../../styles/arrange';
import Season from './Season';

export default function TodayHeader({onLanguage}) {
  const {t, formatDate} = useLanguage();
  const navigation = useNavigation();
  const {width, hasLargeText} = useScreen();
  const today = useToday();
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
        {!hasLargeText && <Season />}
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
