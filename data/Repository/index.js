import {decode, encode} from './format';
import {fallbackOf, KEY_NAMES, KEYS} from './keys';

/** The app's only way to the device's storage. */
export function createRepository(storage) {
  /** What each key held when it was last read or written. */
  const stored = {};
  let latest;
  let queue = Promise.resolve();

  async function setAside(key, text, copy = 1) {
    const name = `${key}.damaged.${copy}`;
    const earlier = (await storage.get(name)) ?? text;
    return earlier === text
      ? storage.set(name, text)
      : setAside(key, text, copy + 1);
  }

  /** Rejects when the key cannot be read, in which case it must not be written. */
  async function read(key, texts) {
    const text = texts ? texts[key] : await storage.get(key);
    const data = text ? decode(key, text) : KEYS[key].empty;
    if (data === undefined) {
      await setAside(key, text);
    }
    return data ?? fallbackOf(key);
  }

  async function load() {
    // If the one query fails, each key is asked for alone, so that a bad key hides no other.
    const texts = await storage.getMany(KEY_NAMES).catch(() => null);
    const reads = await Promise.allSettled(
      KEY_NAMES.map(key => read(key, texts)),
    );
    KEY_NAMES.forEach((key, i) => {
      stored[key] = reads[i].value ?? fallbackOf(key);
    });
    return {
      saved: {...stored},
      unread: KEY_NAMES.filter((_, i) => reads[i].status === 'rejected'),
    };
  }

  async function writeLatest() {
    const {saved, unread} = latest;
    const changed = KEY_NAMES.filter(
      key => saved[key] !== stored[key] && !unread.includes(key),
    );
    const writes = await Promise.allSettled(
      changed.map(async key => {
        // A write that fails may still have landed, so the key stays pending.
        delete stored[key];
        await storage.set(key, encode(saved[key]));
        stored[key] = saved[key];
      }),
    );
    return writes.every(({status}) => status === 'fulfilled');
  }

  /** Writes what changed, after earlier writes. Resolves to whether all of it is stored. */
  function save(state) {
    latest = state;
    state.unread.forEach(key => delete stored[key]);
    queue = queue.then(writeLatest);
    return queue;
  }

  return {load, read, save};
}
