// "Who is it?", made from a saint's clue and epithet.
import {shuffle} from '../../chance';
import {feastOf} from '../../feastDays';
import {foldText} from '../../search';
import {gather, mixChoices, putFirst, unaskedFirst} from './picking';
import {overlap, remembered, stemsIn, tellingStemsIn} from './wording';

const TITLES =
  /^((the|les|los|sainte?s?|san|sant[ao]s?|blessed|bienheureu(x|se)|beat[ao])\s)+/i;
/** So many letters make Marie, Mariam and Mariana one name. */
const NAME_ROOT = 4;

const untitled = name => name.replace(TITLES, '');

export const initialOf = (saint, locale) =>
  untitled(saint.name[locale])[0].toUpperCase();

const nameStems = name => stemsIn(untitled(name));

const rootsOf = remembered(({name}) =>
  Object.values(name)
    .flatMap(nameStems)
    .map(stem => stem.slice(0, NAME_ROOT)),
);

const traitsOf = remembered(({epithet, clue}) =>
  tellingStemsIn(`${epithet.en} ${clue.en}`),
);

/** In any of the languages, since Kateri is Catalina too. */
const areNamesakes = (saint, other) => overlap(rootsOf(saint), rootsOf(other));

const mentions = ({epithet, clue}, other, locale) =>
  overlap(
    stemsIn(`${epithet[locale]} ${clue[locale]}`),
    nameStems(other.name[locale]),
  );

/** None of the saint's clues may name the `other`, or be true of them too. */
export const isFairBeside = (saint, other, locale) =>
  !overlap(traitsOf(saint), traitsOf(other)) &&
  !mentions(saint, other, locale) &&
  feastOf(other) !== feastOf(saint) &&
  foldText(initialOf(other, locale)) !== foldText(initialOf(saint, locale));

/** Wrong choices match the saint in `who` and, where they can, in fame, so that neither gives the answer away. */
function castAround(saint, onStage, choiceCount, {library, locale, random}) {
  const isNew = (other, cast) => !cast.some(one => areNamesakes(one, other));
  if (library.showsHost(saint.imageKey) || !isNew(saint, onStage)) {
    return undefined;
  }
  const peers = shuffle(
    library.all('saints').filter(({who}) => who === saint.who),
    random,
  );
  const wrong = gather(
    putFirst(peers, ({wellKnown}) => wellKnown === saint.wellKnown),
    choiceCount - 1,
    (other, chosen) =>
      isNew(other, [saint, ...chosen, ...onStage]) &&
      isFairBeside(saint, other, locale) &&
      other,
  );
  return wrong.length === choiceCount - 1 ? [saint, ...wrong] : undefined;
}

/**
 * No name comes twice among all their choices. `familiar` keeps to saints who
 * are well known, or whom the child has met.
 */
export function saintQuestions(
  {count, choiceCount, familiar, askedIds},
  table,
) {
  const {library, locale, random, stars} = table;
  const saints = putFirst(
    unaskedFirst(library.all('saints'), askedIds, random),
    ({id, wellKnown}) => !familiar || wellKnown || id in stars,
  );
  return gather(saints, count, (saint, casts) =>
    castAround(saint, casts.flat(), choiceCount, table),
  ).map(([saint, ...wrong]) => ({
    id: saint.id,
    kind: 'saint',
    isGroup: saint.who === 'group',
    prompt: saint.clue[locale],
    explanation: saint.epithet[locale],
    imageKey: saint.imageKey,
    ...mixChoices(saint, wrong, ({name}) => name[locale], random),
  }));
}
