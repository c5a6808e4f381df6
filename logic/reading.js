/** The first unread story after the one read last, going round the end. */
export function storyToContinue(ids, progress) {
  const times = ids.map(id => progress[id]?.readAt ?? -Infinity);
  const after = times.lastIndexOf(Math.max(...times)) + 1;
  const onwards = [...ids.slice(after), ...ids.slice(0, after)];
  return onwards.find(id => !(id in progress)) ?? onwards[0];
}
