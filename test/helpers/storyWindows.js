import {library} from '../../data/Library';
import {areAllDifferent} from './sizedDeals';

const idsOf = round => round?.windows.map(({id}) => id) ?? [];

/** What holds of the windows in every picture game. */
export const windowRules = (round, {previous}) => ({
  'no window comes twice, or from the last round': areAllDifferent([
    ...idsOf(round),
    ...idsOf(previous),
  ]),
  'titles differ as displayed': areAllDifferent(
    round.windows.map(({title}) => title.toLowerCase()),
  ),
  'none shows the Host': round.windows.every(
    ({imageKey}) => !library.showsHost(imageKey),
  ),
  'none shows the Passion': idsOf(round).every(
    id => library.get('stories', id).era !== 'passion',
  ),
});
