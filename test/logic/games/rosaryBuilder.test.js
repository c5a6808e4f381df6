import {library} from '../../../data/Library';
import {pictureSource} from '../../../data/Library/images';
import {MYSTERIES} from '../../../logic/games/mysteries';
import {HANDFUL, dealRosaryBuilder} from '../../../logic/games/rosaryBuilder';
import {LOCALES} from '../../../logic/localization';
import {placingRules} from '../../helpers/placing';
import {faultsInDeals} from '../../helpers/sizedDeals';
import {seededRandom} from '../../standIns/random';

test.each(LOCALES)(
  '1,000 deals in %s are fair and reach all twenty mysteries',
  locale => {
    const names = new Set();
    function check(round, {choice, previous}) {
      const {id, number, imageKey} = round.mystery;
      names.add(round.puzzles[1].places[0].text);
      return {
        ...placingRules(round, HANDFUL),
        'has a mystery of its set': id in MYSTERIES[choice],
        'goes on to the next mystery':
          !previous || number === (previous.mystery.number % 5) + 1,
        'shows no Host': !library.showsHost(imageKey),
      };
    }
    const sets = Object.keys(MYSTERIES);
    expect(faultsInDeals(dealRosaryBuilder, locale, check, sets)).toEqual([]);
    expect(names.size).toBe(20);
  },
);

test('the prayers come in the order of the Rosary', () => {
  const {puzzles} = dealRosaryBuilder({
    library,
    locale: 'en',
    random: seededRandom(1),
    choice: 'joyful',
  });
  expect(
    puzzles.map(({places}) => places.map(({key}) => key).join(' ')),
  ).toEqual([
    'sign-of-the-cross apostles-creed our-father hail-mary hail-mary hail-mary glory-be',
    'mystery our-father hail-mary glory-be fatima-prayer',
  ]);
});

test('every mystery has its window', () => {
  const windows = Object.values(MYSTERIES).flatMap(Object.values);
  expect(windows.filter(key => !pictureSource(key))).toEqual([]);
});
