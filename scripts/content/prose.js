export const wordsOf = text => text.match(/[\p{L}\d][\p{L}\d’-]*/gu) ?? [];

const sentencesOf = text =>
  text
    .split(/(?<=[.!?…][”’»\u00a0]*)[ ]+|\n+/)
    .filter(sentence => wordsOf(sentence).length);

/** What makes an English passage too hard for a child, if anything. */
export function readingFault(text) {
  const lengths = sentencesOf(text).map(line => wordsOf(line).length);
  const average = wordsOf(text).length / lengths.length;
  if (Math.max(...lengths) > 28) {
    return `a sentence has ${Math.max(...lengths)} words (28 at most)`;
  }
  return lengths.length > 3 && average > 14
    ? `sentences average ${average.toFixed(1)} words (14 at most)`
    : null;
}
