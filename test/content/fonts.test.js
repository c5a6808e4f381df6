import {loadSync} from 'opentype.js';
import {unique} from '../../logic/lists';
import {LOCALES} from '../../logic/localization';
import {fonts} from '../../styles/type';
import {everyText} from '../helpers/texts';

const characters = unique(
  LOCALES.flatMap(locale => everyText(locale))
    .join('')
    .replaceAll('\n', ''),
);

test.each(Object.values(fonts))('%s has every character we use', name => {
  const font = loadSync(`assets/fonts/${name}.ttf`);
  expect(
    characters.filter(character => !font.charToGlyphIndex(character)),
  ).toEqual([]);
});
