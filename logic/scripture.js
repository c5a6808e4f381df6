/** Psalms that the Greek numbering joins or splits. */
const IRREGULAR = {
  9: () => 9,
  10: () => '9B',
  114: () => '113A',
  115: () => '113B',
  116: verse => (verse < 10 ? 114 : 115),
  147: verse => (verse < 12 ? 146 : 147),
};

function liturgicalPsalm(psalm, verse) {
  if (IRREGULAR[psalm]) {
    return IRREGULAR[psalm](verse);
  }
  return psalm < 9 || psalm > 147 ? psalm : psalm - 1;
}

function psalmHeading(psalm, verse, locale) {
  const liturgical = liturgicalPsalm(psalm, verse);
  const both = (first, second) =>
    first === second ? first : `${first} (${second})`;
  return {
    en: `Psalm ${psalm}`,
    fr: `Psaume ${both(liturgical, psalm)}`,
    es: `Salmo ${both(psalm, liturgical)}`,
  }[locale];
}

/** Prints a stored reference, such as `JHN 6:35`, as that language cites it. */
export function citeScripture(ref, locale, books) {
  const [, code, chapter, verses] = ref.match(/^(\w+) (\d+):(.+)$/);
  const heading =
    code === 'PSA'
      ? psalmHeading(Number(chapter), parseInt(verses, 10), locale)
      : `${books.find(book => book.code === code).name[locale]} ${chapter}`;
  const span = verses.includes(':') ? verses.replace('-', ' – ') : verses;
  return `${heading}:${span}`.replaceAll(':', locale === 'en' ? ':' : ', ');
}
