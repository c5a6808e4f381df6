import {dealSaintsMatch} from '../../../logic/games/saintsMatch';
import {LOCALES} from '../../../logic/localization';
import {saintRules, saintsOf} from '../../helpers/placing';
import {faultsInDeals} from '../../helpers/sizedDeals';

const LESS_KNOWN = {small: 0, medium: 2, large: 4};

test.each(LOCALES)('1,000 deals in %s are fair', locale => {
  const faults = faultsInDeals(dealSaintsMatch, locale, (round, options) => ({
    ...saintRules(round, options),
    'brings new faces as it grows':
      saintsOf(round).filter(({wellKnown}) => !wellKnown).length ===
      LESS_KNOWN[options.choice],
    'only the large game hides the names': round.puzzles
      .flatMap(({cards}) => cards)
      .every(
        ({text, name}) => (text !== name) === (options.choice === 'large'),
      ),
  }));
  expect(faults).toEqual([]);
});
