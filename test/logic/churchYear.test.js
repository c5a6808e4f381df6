import Romcal from 'romcal';
import {churchDayOf} from '../../logic/churchYear';
import {range} from '../../logic/lists';

const GREAT_DAYS = {
  nativity_of_the_lord: 'christmas',
  ash_wednesday: 'ashWednesday',
  palm_sunday_of_the_passion_of_the_lord: 'palmSunday',
  thursday_of_the_lords_supper: 'holyThursday',
  friday_of_the_passion_of_the_lord: 'goodFriday',
  holy_saturday: 'holySaturday',
  easter_sunday: 'easter',
  pentecost_sunday: 'pentecost',
  most_holy_trinity: 'trinity',
  assumption_of_the_blessed_virgin_mary: 'assumption',
  all_saints: 'allSaints',
  our_lord_jesus_christ_king_of_the_universe: 'christTheKing',
};

const SEASONS = {
  ADVENT: 'advent',
  CHRISTMAS_TIME: 'christmasTime',
  ORDINARY_TIME: 'ordinaryTime',
  LENT: 'lent',
  EASTER_TIME: 'easterTime',
};

function nameFromRomcal(celebrations) {
  const [{periods, seasons}] = celebrations;
  const season = periods.includes('HOLY_WEEK')
    ? 'holyWeek'
    : SEASONS[seasons[0]];
  return celebrations.map(({id}) => GREAT_DAYS[id]).find(Boolean) ?? season;
}

test.each(range(51).map(i => 2025 + i))(
  'every day of %i agrees with romcal',
  async year => {
    const days = Object.entries(await new Romcal().generateCalendar(year));
    expect(days.length).toBeGreaterThanOrEqual(365);
    expect(days.map(([day]) => [day, churchDayOf(day).id])).toEqual(
      days.map(([day, celebrations]) => [day, nameFromRomcal(celebrations)]),
    );
  },
);

test('days wear their liturgical colour', () => {
  const days = ['2027-02-10', '2027-03-26', '2027-03-28', '2027-07-01'];
  expect(days.map(day => churchDayOf(day).colour)).toEqual([
    'violet',
    'red',
    'white',
    'green',
  ]);
});
