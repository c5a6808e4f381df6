import fc from 'fast-check';
import {scramble} from '../../logic/chance';
import {forAll} from '../helpers/property';
import {seededRandom} from '../standIns/random';

test('a scramble keeps every item and never reads as solved', () => {
  const letters = fc
    .array(fc.constantFrom('A', 'B', 'C'))
    .filter(items => new Set(items).size > 1);
  forAll(letters, fc.nat(), (items, seed) => {
    const mixed = scramble(items, seededRandom(seed));
    expect(mixed).not.toEqual(items);
    expect([...mixed].sort()).toEqual([...items].sort());
  });
});
