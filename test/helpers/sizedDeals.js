import {library} from '../../data/Library';
import {range} from '../../logic/lists';
import {seededRandom} from '../standIns/random';

const CHOICES = ['small', 'medium', 'large'];

/**
 * Deals 1,000 seeded rounds across the sizes or other `choices`, each after the last of its
 * kind. `check(round, {choice, previous})` maps each rule's name to whether it holds.
 */
export function faultsInDeals(deal, locale, check, choices = CHOICES) {
  const latest = {};
  return range(1000).flatMap(seed => {
    const choice = choices[seed % choices.length];
    const options = {choice, previous: latest[choice]};
    latest[choice] = deal({
      library,
      locale,
      random: seededRandom(seed),
      ...options,
    });
    return Object.entries(check(latest[choice], options))
      .filter(([, holds]) => !holds)
      .map(([rule]) => `Seed ${seed}: ${rule}`);
  });
}

export const areAllDifferent = items => new Set(items).size === items.length;
