import { SECOND } from '../calendar-days.js';
import { metresBetween } from '../distance.js';
import { isCoarse, isSameFix, readPing } from './fix.js';
import { continuesRun, judgeBackdated, timeFix } from './phone-clock.js';
import { canReach } from './reach.js';

const AGREEING_FIXES = 3;
/** A phone with nothing better is shown roughly, just before its marker would go stale. */
const COARSE_WAIT_MS = 90 * SECOND;
const MOVED_METRES = 15;

/**
 * What the filter remembers of a trip, as plain JSON.
 * - `fix`: the live position. `isConfirmed` once a second fix has followed from it.
 * - `cameFrom`: where the van was before it last moved.
 * - `strays`: fixes out of the van's reach, which agree with each other.
 * - `backdated`: a run of fixes stamped before the live one.
 * - `coarseSince`: when the phone began to send only coarse fixes.
 */
export const NO_TRACK = {
  fix: null,
  isConfirmed: false,
  cameFrom: null,
  strays: [],
  backdated: null,
  coarseSince: null,
};

// Either clock may vouch for a step: a batch arrives at once, and a phone's clock can stall.
const followsFrom = (from, to) =>
  canReach(from, to, Math.max(to.at - from.at, to.phoneAt - from.phoneAt));

const refuse = (track, refused, changes) => ({
  track: changes ? { ...track, ...changes } : track,
  fixes: [],
  refused,
});

function accept(track, taken, isConfirmed) {
  const earliest = track.fix?.at ?? 0;
  const fixes = taken.map((fix) => (fix.at < earliest ? { ...fix, at: earliest } : fix));
  const fix = fixes.at(-1);
  const before = fixes.at(-2) ?? track.fix;
  const hasMoved = before && metresBetween(before, fix) > MOVED_METRES;
  const cameFrom = hasMoved ? { lat: before.lat, lng: before.lng } : track.cameFrom;
  const coarseSince = isCoarse(fix) ? track.coarseSince : null;
  const next = {
    fix,
    isConfirmed,
    cameFrom,
    strays: NO_TRACK.strays,
    backdated: null,
    coarseSince,
  };
  return { track: next, fixes, refused: null };
}

/** A jump is ignored, until enough fixes agree that the van really is there. */
function weighStray(track, fix) {
  const latest = track.strays.at(-1);
  if (track.strays.some((stray) => isSameFix(stray, fix))) return refuse(track, 'duplicate');
  const strays = latest && followsFrom(latest, fix) ? [...track.strays, fix] : [fix];
  if (strays.length >= AGREEING_FIXES) return accept(track, strays, true);
  return refuse(track, 'jump', { strays });
}

/**
 * Passes one ping through the filter.
 *
 * @returns {{track: object, fixes: object[], refused: string|null}} `fixes` are those now believed,
 *   oldest first: usually the ping's own, none with a reason in `refused`, or strays that won.
 */
export function admitPing(track, ping, now) {
  const read = readPing(ping);
  if (!read) return refuse(track, 'nowhere');

  const last = track.fix;
  const fix = timeFix(last, read, now);
  if (last && isSameFix(last, fix)) return refuse(track, 'duplicate');

  if (last && fix.phoneAt < last.phoneAt) {
    const { isLive, backdated } = judgeBackdated(track, fix, read.sentAt !== null);
    if (!isLive) return refuse(track, 'replay', { backdated });
  }

  if (isCoarse(fix)) {
    const coarseSince = track.coarseSince ?? now;
    if (now - coarseSince < COARSE_WAIT_MS) return refuse(track, 'coarse', { coarseSince });
  }

  if (!last || (isCoarse(last) && !isCoarse(fix))) return accept(track, [fix], false);
  const isPossible = followsFrom(last, fix) || continuesRun(track.backdated, fix);
  return isPossible ? accept(track, [fix], true) : weighStray(track, fix);
}
