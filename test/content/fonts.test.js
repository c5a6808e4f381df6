import {readFileSync} from 'node:fs';
import {create} from 'fontkit';
import {unique} from '../../logic/lists';
import {LOCALES} from '../../logic/localization';
import {fonts} from '../../styles/type';
import {everyText} from '../helpers/texts';

const characters = unique(
  LOCALES.flatMap(everyText).join('').replaceAll('\n', ''),
);

test.each(Object.values(fonts))('%s has every character we use', name => {
  const font = create(readFileSync(`assets/fonts/${name}.ttf`));
  expect(
    characters.filter(
      character => !font.hasGlyphForCodePoint(character.codePointAt(0)),
    ),
  ).toEqual([]);
});
