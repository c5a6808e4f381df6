import {library} from '../../../data/Library';
import {feastOf} from '../../../logic/feastDays';
import {dealFeastDayMatch} from '../../../logic/games/feastDayMatch';
import {LOCALES} from '../../../logic/localization';
import {saintRules, saintsOf} from '../../helpers/placing';
import {areAllDifferent, faultsInDeals} from '../../helpers/sizedDeals';
import {seededRandom} from '../../standIns/random';

// A child who has met only the saints who share a date draws them all the time.
const stars = Object.fromEntries(
  library
    .all('saints')
    .filter(saint => library.saintIdsOn(feastOf(saint)).length > 1)
    .map(({id}) => [id, 0]),
);
const deal = table => dealFeastDayMatch({stars, ...table});

test.each(LOCALES)('1,000 deals in %s are fair', locale => {
  const faults = faultsInDeals(deal, locale, (round, options) => {
    const saints = saintsOf(round);
    return {
      ...saintRules(round, options),
      'never has two saints of one date': areAllDifferent(saints.map(feastOf)),
      'the small game has no month twice':
        options.choice !== 'small' ||
        areAllDifferent(saints.map(({month}) => month)),
      'favours saints already met':
        saints.filter(({id}) => id in stars).length >= saints.length / 2,
      'leaves follow the calendar': round.puzzles.every(({places}) =>
        places.slice(1).every(({feast}, i) => feast > places[i].feast),
      ),
    };
  });
  expect(faults).toEqual([]);
});

test('a child who has met nobody gets well-known saints', () => {
  const round = deal({
    library,
    locale: 'en',
    random: seededRandom(1),
    choice: 'large',
    stars: {},
  });
  expect(saintsOf(round).filter(({wellKnown}) => !wellKnown)).toEqual([]);
});
