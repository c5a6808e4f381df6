// "Which word is it?", made from a word's clue.
import {shuffle} from '../../chance';
import {gather, mixChoices} from './picking';
import {overlap, remembered, stemsIn, tellingStemsIn} from './wording';
import {themesOf} from './wordThemes';

const WRONG_CHOICES = 3;

const study = remembered(({term, clue, meaning}) => ({
  terms: Object.values(term).map(stemsIn),
  clues: Object.values(clue).map(stemsIn),
  subject: stemsIn(term.en),
  meaning: stemsIn(meaning.en),
  telling: tellingStemsIn(`${term.en} ${clue.en}`),
  // "Any good habit", "any church song": such a word fits many other clues too.
  isUmbrella: /\b(any|anyone)\b/i.test(clue.en),
}));

const holdsAll = (text, stems) =>
  stems.length > 0 && stems.every(stem => text.includes(stem));

const mentions = (word, other) =>
  holdsAll(word.meaning, other.subject) ||
  word.clues.some((clue, language) => holdsAll(clue, other.terms[language]));

/** Either word is explained by the other, or both by the same thing. */
function areKin(first, second) {
  const [a, b] = [study(first), study(second)];
  return mentions(a, b) || mentions(b, a) || overlap(a.telling, b.telling);
}

const place = remembered(({id}) => themesOf(id));

/** A plain word stands beside its own kind, and an idea beside ideas of other themes. */
function suit(first, second) {
  const [a, b] = [place(first), place(second)];
  return a.ideas.length > 0 && b.ideas.length > 0
    ? !overlap(a.ideas, b.ideas)
    : overlap(a.plain, b.plain);
}

/** Whether `other` is plausible beside `word`, yet plainly not what its clue means. */
export const isFairBeside = (word, other) =>
  other !== word &&
  suit(word, other) &&
  !study(other).isUmbrella &&
  !areKin(word, other);

/** Nothing, if the clue would give the word away or too few words are fair beside it. */
export function wordQuestion(word, {library, locale, random}) {
  if (holdsAll(stemsIn(word.clue[locale]), stemsIn(word.term[locale]))) {
    return undefined;
  }
  const wrong = gather(
    shuffle(library.all('words'), random),
    WRONG_CHOICES,
    other => isFairBeside(word, other) && other,
  );
  return wrong.length < WRONG_CHOICES
    ? undefined
    : {
        id: word.id,
        kind: 'word',
        prompt: word.clue[locale],
        explanation: word.meaning[locale],
        emblem: word.emblem,
        ...mixChoices(word, wrong, ({term}) => term[locale], random),
      };
}
