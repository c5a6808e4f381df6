const LIGATURES = {œ: 'oe', æ: 'ae', ß: 'ss', ł: 'l', đ: 'd', ø: 'o'};
const TITLE =
  /^(ste?s?|st[ao]|sainte?s?|san|sant[ao]s?|blessed|bienheureu(x|se)|beat[ao])( |$)/;

/** Lower case without accents or ligatures; punctuation becomes spaces. */
export const foldText = text =>
  text
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[œæßłđø]/g, letter => LIGATURES[letter])
    .replace(/[\s.,\p{Pd}]+/gu, ' ')
    .trim();

/** The words that a name must contain. */
export const searchTerms = typed =>
  foldText(typed).replace(TITLE, '').split(' ');

export const matchesTerms = (foldedName, terms) =>
  terms.every(term => foldedName.includes(term));
