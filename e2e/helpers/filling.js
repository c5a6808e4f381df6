import {library} from '../../data/Library';

/** The word or verse whose gaps are being filled. */
export async function recordInPlay(app, collection) {
  const testId = await app.get(/^filling\.puzzle/).getAttribute('data-testid');
  return library.get(collection, testId.split('.').at(-1));
}
