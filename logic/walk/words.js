/** A response's lines or, where it has only one, its clauses. */
const phrasesOf = text =>
  (text.includes('\n') ? text : text.replaceAll(', ', ',\n')).split('\n');

const LAST_WORD = /[^ -]+$/;

/** The Sign of the Cross `holds` its last word back for the second shoulder, which `finishes` it. */
function quote(
  {responseId, part, phrase, trailsOff, lastWord},
  locale,
  responses,
) {
  const response = responses.find(({id}) => id === responseId);
  const text = response[part][locale];
  const words = phrase ? phrasesOf(text)[phrase - 1] : text;
  if (lastWord) {
    return lastWord === 'holds'
      ? words.replace(LAST_WORD, '').trim()
      : `${words.match(LAST_WORD)[0]} ${response.answer[locale]}`;
  }
  return trailsOff ? words.replace(/,$/, '…') : words;
}

/** An activity in one language. Whatever quotes `words` of the Mass gets them as its `name`. */
export function activityIn(locale, activity, responses) {
  function read(value) {
    if (typeof value !== 'object') {
      return value;
    }
    if (Array.isArray(value)) {
      return value.map(read);
    }
    const readField = ([key, field]) =>
      key === 'words'
        ? ['name', quote(field, locale, responses)]
        : [key, read(field)];
    return (
      value[locale] ?? Object.fromEntries(Object.entries(value).map(readField))
    );
  }
  return read(activity);
}

/** What has been said at these spots of a trace. French breaks at the hyphen of Saint-Esprit. */
export const saidAt = spots =>
  spots
    .map(({says}) => says.name)
    .join(' ')
    .replace('- ', '-');

/** At Mass the priest carries on where the Our Father's Amen would be. */
export const withoutAmen = prayer => prayer.replace(/\s+Am[eé]n\.$/, '');
