const ROUND_MS = 20;

/**
 * Runs work in order, in rounds at least 20 ms apart. A quiet server does each piece at once. A busy
 * one does several on warm caches, and wakes each reader once, for a delay that nobody can see.
 */
export function createInbox() {
  let waiting = [];
  let lastRoundAt = -Infinity;

  function runRound() {
    const round = waiting;
    waiting = [];
    lastRoundAt = performance.now();
    for (const work of round) work();
  }

  return function enqueue(work) {
    if (waiting.push(work) > 1) return;
    const waitMs = lastRoundAt + ROUND_MS - performance.now();
    if (waitMs > 0) setTimeout(runRound, Math.ceil(waitMs));
    else runRound();
  };
}
