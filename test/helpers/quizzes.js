// Deals the question games, and lists what is wrong with their questions.
import {library} from '../../data/Library';
import {range, unique} from '../../logic/lists';
import {LOCALES} from '../../logic/localization';
import {answerTo, questionIn} from '../../logic/questions';
import {foldText, searchTerms} from '../../logic/search';
import {seededRandom} from '../standIns/random';

/** A thousand seeded rounds, shared among `choices`, each dealt after the one before. */
export function dealMany(deal, locale, choices, stars = {}) {
  let round;
  return range(1000).map(seed => {
    const choice = choices[Math.floor(seed / 5) % choices.length];
    const previous = round;
    round = deal({
      library,
      locale,
      random: seededRandom(seed),
      choice,
      previous,
      stars,
    });
    return {choice, previous, round};
  });
}

/** The names of the `faults` that hold, each with its `subject`. */
export const named = (subject, faults) =>
  Object.keys(faults)
    .filter(fault => faults[fault])
    .map(fault => `${subject}: ${fault}`);

const spaced = text => ` ${foldText(text.replace(/\P{L}+/gu, ' '))} `;
const says = (text, phrase) => spaced(text).includes(spaced(phrase));

const RIGHT_ANSWERS = {
  word: (id, locale) => library.get('words', id).term[locale],
  saint: (id, locale) => library.get('saints', id).name[locale],
};
const writtenAnswer = (id, locale) =>
  answerTo(questionIn(locale, library.get('questions', id)));

export function questionFaults(question, locale) {
  const {id, kind, prompt, choices, imageKey, emblem} = question;
  return named(`${id} (${choices})`, {
    'a choice comes twice':
      unique(choices.map(foldText)).length < choices.length,
    'the wrong choice is marked':
      answerTo(question) !== (RIGHT_ANSWERS[kind] ?? writtenAnswer)(id, locale),
    'the clue says a choice':
      kind in RIGHT_ANSWERS &&
      choices.some(choice =>
        says(prompt, kind === 'saint' ? searchTerms(choice).join(' ') : choice),
      ),
    'the picture shows the Host':
      library.showsHost(imageKey) || ['host', 'paten'].includes(emblem),
  });
}

const SAINTS_BY_NAME = Object.fromEntries(
  LOCALES.map(locale => [
    locale,
    new Map(library.all('saints').map(saint => [saint.name[locale], saint])),
  ]),
);

export const saintNamed = (name, locale) => SAINTS_BY_NAME[locale].get(name);

const firstName = name =>
  searchTerms(name.replace(/^(The|Les|Los) (Holy )?/, ''))[0];

/** For all of one round's questions on saints. */
export function saintFaults(questions, locale) {
  const names = questions.flatMap(({choices}) => choices);
  return named(names, {
    namesakes: unique(names.map(firstName)).length < names.length,
    'men, women and groups are mixed': questions.some(
      ({choices}) =>
        unique(choices.map(name => saintNamed(name, locale).who)).length > 1,
    ),
  });
}

export function repeatFaults(questions, earlier = []) {
  const ids = questions.map(({id}) => id);
  return named(ids, {
    'a question comes twice': unique(ids).length < ids.length,
    'a question was in the last round': earlier.some(({id}) =>
      ids.includes(id),
    ),
  });
}

/** The score of a child who always taps the luckiest place. */
export const bestBlindScore = questions =>
  Math.max(
    ...range(4).map(
      place =>
        questions.filter(({correctIndex}) => correctIndex === place).length,
    ),
  ) / questions.length;
