/** Keeps the screen on, for browsers that can only remind from an open page. */
export function createScreenLock(onChange) {
  let isWanted = false;
  let lock = null;

  async function acquire() {
    // A phone that is saving power refuses; the button is then offered again.
    lock = await navigator.wakeLock.request('screen').catch(() => null);
    lock?.addEventListener('release', onChange);
    onChange();
  }

  // The browser lets go of the lock whenever the page is hidden.
  document.addEventListener('visibilitychange', () => isWanted && !document.hidden && acquire());

  return {
    isSupported: 'wakeLock' in navigator,
    isHeld: () => lock?.released === false,
    hold() {
      isWanted = true;
      acquire();
    },
    release() {
      isWanted = false;
      lock?.release();
    },
  };
}
