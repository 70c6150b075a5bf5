/** A fix older than this is no longer shown as live. */
export const STALE_AFTER_MS = 2 * 60_000;

/** Whether the van has gone quiet. `now` is the server's time, like every instant of a trip. */
function isStale(position, now) {
  return Boolean(position) && now - Date.parse(position.lastFixAt) > STALE_AFTER_MS;
}

/** What to add to this device's clock to read the server's, from a message that has just arrived. */
export function clockOffset(serverTime, deviceNow) {
  return Date.parse(serverTime) - deviceNow;
}

/**
 * What a live trip shows at the server's time `now`.
 *
 * The phase is 'waiting' before the first fix, 'stale' once the van has gone quiet, 'noEta' where
 * there is no route, and otherwise 'counting'. Only 'counting' has minutes, so a silent van never
 * sits at "1 min".
 */
export function countdown({ position, etaSeconds, etaUpdatedAt }, now) {
  const without = (phase) => ({ phase, minutes: null, arrivesAt: null });
  if (!position) return without('waiting');
  if (isStale(position, now)) return without('stale');
  if (etaSeconds === null) return without('noEta');

  const elapsedMs = Math.max(0, now - Date.parse(etaUpdatedAt));
  const remainingMs = etaSeconds * 1000 - elapsedMs;
  const minutes = Math.max(1, Math.ceil(remainingMs / 60_000));
  return { phase: 'counting', minutes, arrivesAt: now + Math.max(remainingMs, 0) };
}
