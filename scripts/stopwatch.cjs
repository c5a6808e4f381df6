/** Runs inside the page, before its script, and leaves `window.stopwatch` there. */
function installStopwatch() {
  let presses = 0;
  const selector = id =>
    id.endsWith('*')
      ? `[data-testid^="${id.slice(0, -1)}"]`
      : `[data-testid="${id}"]`;
  const find = id =>
    [...document.querySelectorAll(selector(id))].find(
      element => !element.closest('[aria-hidden="true"]'),
    );

  // An urgent task posted from a frame callback is the first to run once that frame is painted.
  const painted = () =>
    new Promise(requestAnimationFrame).then(() =>
      window.scheduler.postTask(() => performance.now(), {
        priority: 'user-blocking',
      }),
    );

  const changed = isDone =>
    new Promise(resolve =>
      new MutationObserver((_, observer) => {
        if (isDone()) {
          observer.disconnect();
          resolve(painted());
        }
      }).observe(document, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      }),
    );

  function press(element) {
    if (element.tagName === 'INPUT') {
      element.focus();
      document.execCommand('insertText', false, 't');
    } else {
      // Presses land far apart, so that none is taken for a double tap.
      element.dispatchEvent(
        new MouseEvent('click', {
          bubbles: true,
          clientX: (++presses % 2) * 100,
        }),
      );
    }
  }

  async function measure(id, shows) {
    if (!find(id)) {
      await changed(() => find(id));
    }
    const element = find(id);
    const done = changed(() => !shows || find(shows));
    const start = performance.now();
    press(element);
    return (await done) - start;
  }

  const sinceEntry = time => time - window.entryTime;

  window.stopwatch = {
    has: id => Boolean(find(id)),
    started: changed(() => find('today.verse.text') ?? find('first')).then(
      sinceEntry,
    ),
    /** Today with its deferred parts, and every picture decoded. */
    completed: changed(() => find('today.tile.saints')?.querySelector('img'))
      .then(() =>
        Promise.allSettled([...document.images].map(image => image.decode())),
      )
      .then(painted)
      .then(sinceEntry),
    /** Milliseconds from pressing `id` until `shows` is painted, or else until any change is. */
    time: (id, shows) =>
      new Promise((resolve, reject) => {
        setTimeout(reject, 15000, new Error(`Pressing "${id}" led nowhere`));
        measure(id, shows).then(resolve);
      }),
  };
}

exports.installStopwatch = installStopwatch;
