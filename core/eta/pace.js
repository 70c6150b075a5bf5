// Pace is real time over predicted time, kept as a logarithm. Town driving swings widely from one
// minute to the next and says little about the rest of the way, so a pace counts only as far as it
// has been steady.
const LAP_SECONDS = 60;
// A longer halt is a stop for parts or fuel, not traffic.
const LONGEST_HALT_SECONDS = 120;
const KEPT_EACH_LAP = 0.92;
// How far a lap usually strays. It counts as one more lap, so that two that agree prove nothing.
const USUAL_LAP_SPREAD = 0.4;
const WIDEST_PACE = Math.log(2.5);
// Queues end, while a quick driver or an underrated road goes on. So a quick pace needs fewer
// standard errors to be believed, and holds for more times the road that it was seen on.
const QUICK = { standardErrors: 2, trustedAhead: 3 };
const SLOW = { standardErrors: 5, trustedAhead: 1 };
const EASING_SECONDS = 45;

const NO_LAP = { real: 0, usual: 0, clear: 0 };
const NO_LAPS = {
  laps: 0,
  sum: 0,
  sumOfSquares: 0,
  realSeconds: 0,
  usualSeconds: 0,
  clearSeconds: 0,
};

/** `lap` is the one under way, and `past` sums those before it, the older counting for less. */
export const UNKNOWN_PACE = { lap: NO_LAP, past: NO_LAPS, eased: 0 };

function addLap(past, { real, usual, clear }) {
  const sample = Math.max(-WIDEST_PACE, Math.min(WIDEST_PACE, Math.log(real / usual)));
  return {
    laps: past.laps * KEPT_EACH_LAP + 1,
    sum: past.sum * KEPT_EACH_LAP + sample,
    sumOfSquares: past.sumOfSquares * KEPT_EACH_LAP + sample ** 2,
    realSeconds: past.realSeconds * KEPT_EACH_LAP + real,
    usualSeconds: past.usualSeconds * KEPT_EACH_LAP + usual,
    clearSeconds: past.clearSeconds * KEPT_EACH_LAP + clear,
  };
}

/** The laps' mean once it stands well clear of its own margin of error, and until then zero. */
function believedPace({ laps, sum, sumOfSquares }) {
  if (laps <= 1) return 0;
  const mean = sum / laps;
  const scatter = sumOfSquares - laps * mean ** 2;
  const noise = (scatter + USUAL_LAP_SPREAD ** 2) / laps ** 2;
  const { standardErrors } = mean > 0 ? SLOW : QUICK;
  const signal = Math.max(0, mean ** 2 - standardErrors ** 2 * noise);
  return signal > 0 ? (mean * signal) / (signal + noise) : 0;
}

/** Takes in a stretch that took `real` seconds, against its `usual` and `clear` road times. */
export function observePace(pace, { real, usual, clear }) {
  if (real <= 0 || real - usual > LONGEST_HALT_SECONDS) return pace;
  const lap = {
    real: pace.lap.real + real,
    usual: pace.lap.usual + usual,
    clear: pace.lap.clear + clear,
  };
  const isFull = lap.real >= LAP_SECONDS;
  const past = isFull ? addLap(pace.past, lap) : pace.past;
  const step = (believedPace(past) - pace.eased) * (1 - Math.exp(-real / EASING_SECONDS));
  return { lap: isFull ? NO_LAP : lap, past, eased: pace.eased + step };
}

/** The seconds from a spot to the destination at this pace. */
export function secondsAtPace({ lap, past, eased }, { secondsLeft, clearSecondsLeft }) {
  const { trustedAhead } = eased > 0 ? SLOW : QUICK;
  const trusted = Math.min(secondsLeft, trustedAhead * (past.usualSeconds + lap.usual));
  const seconds = secondsLeft + trusted * (Math.exp(eased) - 1);
  // Green lights in town do not make the motorway faster: only a van that has been seen to beat
  // cruising speed is expected to go on doing so.
  const beatsCruising = past.realSeconds < past.clearSeconds;
  const floor = clearSecondsLeft * (beatsCruising ? past.realSeconds / past.clearSeconds : 1);
  return Math.max(seconds, floor);
}
