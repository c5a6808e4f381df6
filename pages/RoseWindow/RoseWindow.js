import {StyleSheet, View} from 'react-native';
import RoundButton from '../../components/buttons/RoundButton';
import AfterFirstFrame from '../../components/layout/AfterFirstFrame';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import Page from '../../components/layout/Page';
import {useScreen} from '../../components/layout/useScreen';
import Star from '../../components/pictures/Star';
import MonthStepper from '../../components/saints/MonthStepper';
import Rose from '../../components/saints/Rose';
import SaintRow from '../../components/saints/SaintRow';
import {useOpenSaint} from '../../components/saints/useOpenSaint';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useTally} from '../../data/Store/hooks';
import {feastOf} from '../../logic/feastDays';
import {range} from '../../logic/lists';
import {arrange} from '../../styles/arrange';
import {radius, space} from '../../styles/measures';
import {palette} from '../../styles/palette';
import {useRoseWindow} from './logic';

/** Moves a centred thing out along a petal; January, 0, points up. */
const alongPetal = (petal, distance) => ({
  position: 'absolute',
  transform: [{rotate: `${petal * 30}deg`}, {translateY: -distance}],
});

function Dial({month}) {
  const {formatFeast} = useLanguage();
  const {columnWidth, height} = useScreen();
  const size = Math.min(columnWidth + space.l, Math.max(300, height * 0.5));
  return (
    <View
      aria-hidden
      style={[arrange.centre, styles.dial, {width: size, height: size}]}>
      <Rose month={month} size={size - 48} />
      {range(12).map(petal => (
        <Copy
          colour={petal + 1 === month ? 'glow' : 'linen'}
          key={petal}
          keepsSize
          style={alongPetal(petal, size / 2 - 17)}
          variant="tag">
          {formatFeast(feastOf({month: petal + 1, day: 1}), 'shortMonth')}
        </Copy>
      ))}
    </View>
  );
}

export default function RoseWindow({route, navigation}) {
  const {t} = useLanguage();
  const openSaint = useOpenSaint();
  const count = useTally('stars');
  const {month, showMonth, saint, reason, openCalendar} = useRoseWindow(
    route,
    navigation,
  );
  const calendar = (
    <RoundButton
      icon="calendar-month"
      label={t('saints.calendar')}
      onPress={openCalendar}
      testID="rose.calendar"
      tone="dark"
    />
  );
  return (
    <Page action={calendar} isDark testID="rose" title={t('rose.title')}>
      <Column>
        <Dial month={month} />
        <View accessible style={arrange.wrappingRow} testID="rose.count">
          <Star size={34} />
          <Copy colour="vellum" variant="hero">
            {count}
          </Copy>
          <Copy colour="glow" variant="head">
            {t('rose.of', {total: library.ids.saints.length})}
          </Copy>
        </View>
        <Copy centred colour="linen" variant="note">
          {t('rose.how')}
        </Copy>
        <AfterFirstFrame>
          <Card style={[arrange.stack, styles.month]}>
            <MonthStepper
              month={month}
              onChange={showMonth}
              testID="rose.month"
            />
            <SaintRow
              colour="honey"
              heading={t(`rose.${reason}`)}
              onOpen={openSaint}
              saint={saint}
              testID="rose.saint"
            />
          </Card>
        </AfterFirstFrame>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignSelf: 'center',
    backgroundColor: palette.nave,
    borderColor: palette.stone,
    borderRadius: radius.round,
    borderWidth: 1,
  },
  month: {padding: space.m},
});
