const NO_BREAK = '\u00a0';

/** Curls apostrophes and sets French punctuation with the space our fonts have. */
export function typeset(text, locale) {
  const plain = text
    .normalize('NFC')
    .replaceAll("'", '’')
    .replaceAll('...', '…')
    .replaceAll('\u202f', NO_BREAK)
    .replace(/ {2,}/g, ' ')
    .trim();
  return locale === 'fr'
    ? plain
        .replace(/[ \u00a0]*([:;!?»])/g, `${NO_BREAK}$1`)
        .replace(/«[ \u00a0]*/g, `«${NO_BREAK}`)
    : plain;
}
