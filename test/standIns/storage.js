/** An in-memory map. `failsToRead` and `failsToWrite` may be set to tests of a key. */
export function memoryStorage(entries = []) {
  const texts = new Map(entries);
  const unless = (fails, result) =>
    fails
      ? Promise.reject(new Error('Storage failed'))
      : Promise.resolve(result());
  const storage = {
    texts,
    failsToRead: () => false,
    failsToWrite: () => false,
    get: key => unless(storage.failsToRead(key), () => texts.get(key) ?? null),
    getMany: keys =>
      unless(
        keys.some(key => storage.failsToRead(key)),
        () =>
          Object.fromEntries(keys.map(key => [key, texts.get(key) ?? null])),
      ),
    set: (key, text) =>
      unless(storage.failsToWrite(key), () => texts.set(key, text)),
    remove: key => unless(storage.failsToWrite(key), () => texts.delete(key)),
    dataOf: key => JSON.parse(texts.get(key) ?? '{}').data,
  };
  return storage;
}
