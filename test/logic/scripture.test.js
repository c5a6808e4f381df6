import {library} from '../../data/Library';
import {LOCALES} from '../../logic/localization';

test.each([
  ['JHN 3:16', 'John 3:16', 'Jean 3, 16', 'Juan 3, 16'],
  [
    'GEN 1:1-2:3',
    'Genesis 1:1 – 2:3',
    'Genèse 1, 1 – 2, 3',
    'Génesis 1, 1 – 2, 3',
  ],
  ['PSA 23:1-2', 'Psalm 23:1-2', 'Psaume 22 (23), 1-2', 'Salmo 23 (22), 1-2'],
  ['PSA 8:2', 'Psalm 8:2', 'Psaume 8, 2', 'Salmo 8, 2'],
  ['PSA 116:1', 'Psalm 116:1', 'Psaume 114 (116), 1', 'Salmo 116 (114), 1'],
  ['PSA 116:12', 'Psalm 116:12', 'Psaume 115 (116), 12', 'Salmo 116 (115), 12'],
  ['PSA 147:3', 'Psalm 147:3', 'Psaume 146 (147), 3', 'Salmo 147 (146), 3'],
])('%s is cited in each language’s way', (ref, ...citations) => {
  expect(LOCALES.map(locale => library.cite(ref, locale))).toEqual(citations);
});
