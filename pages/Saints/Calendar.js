import {StyleSheet, View} from 'react-native';
import AfterFirstFrame, {
  useIsPastFirstFrame,
} from '../../components/layout/AfterFirstFrame';
import Card from '../../components/layout/Card';
import Column from '../../components/layout/Column';
import MonthStepper from '../../components/saints/MonthStepper';
import SaintRow from '../../components/saints/SaintRow';
import {useOpenSaint} from '../../components/saints/useOpenSaint';
import Copy from '../../components/text/Copy';
import {library} from '../../data/Library';
import {useLanguage, useToday} from '../../data/Store/hooks';
import {yearOf} from '../../logic/days';
import {feastOf, LEAP_DAY, monthOfFeast, weeksOf} from '../../logic/feastDays';
import {arrange} from '../../styles/arrange';
import {radius, space} from '../../styles/measures';
import {palette} from '../../styles/palette';
import DayPane from './DayPane';

export default function Calendar({bar, feast, onChoose}) {
  const {t} = useLanguage();
  const openSaint = useOpenSaint();
  const hasStars = useIsPastFirstFrame();
  const month = monthOfFeast(feast);
  const weeks = weeksOf(yearOf(useToday()), month);
  const lacksLeapDay = month === 2 && !weeks.flat().includes(LEAP_DAY);

  function open(day) {
    onChoose(day);
    openSaint(library.saintIdsOn(day)[0]);
  }
  const pane = (day, i) =>
    day ? (
      <DayPane
        feast={day}
        hasStars={hasStars}
        isChosen={day === feast}
        key={day}
        onPress={() => open(day)}
      />
    ) : (
      <View key={i} style={styles.blank} />
    );

  return (
    <Column>
      {bar}
      <Card style={styles.card}>
        <MonthStepper
          month={month}
          onChange={other => onChoose(feastOf({month: other, day: 1}))}
          testID="calendar.month"
        />
        <View aria-hidden style={styles.week}>
          {t('saints.weekdays')
            .split(' ')
            .map(name => (
              <Copy
                centred
                colour="slate"
                key={name}
                keepsSize
                style={arrange.fill}
                variant="tag">
                {name}
              </Copy>
            ))}
        </View>
        <View style={styles.leading}>
          {weeks.map((week, i) => (
            <View key={i} style={styles.week}>
              {week.map(pane)}
            </View>
          ))}
          {lacksLeapDay && (
            <View style={styles.week}>
              {pane(LEAP_DAY)}
              <View style={styles.leapNote}>
                <Copy style={styles.leapWords} variant="caption">
                  {t('saints.leapDay')}
                </Copy>
              </View>
            </View>
          )}
        </View>
      </Card>
      <AfterFirstFrame>
        {library.saintsOn(feast).map(saint => (
          <SaintRow
            colour="vellum"
            key={saint.id}
            onOpen={openSaint}
            pictureWidth={88}
            saint={saint}
            testID={`calendar.saint.${saint.id}`}
          />
        ))}
      </AfterFirstFrame>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {gap: space.s, padding: space.s},
  leading: {
    backgroundColor: palette.lead,
    borderColor: palette.lead,
    borderRadius: radius.inset,
    borderWidth: 3,
    gap: 2,
    overflow: 'hidden',
  },
  week: {flexDirection: 'row', gap: 2},
  blank: {backgroundColor: palette.wall, flex: 1},
  leapNote: {
    backgroundColor: palette.vellum,
    flex: 6.22,
    justifyContent: 'center',
  },
  leapWords: {padding: space.s},
});
