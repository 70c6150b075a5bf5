const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** How long to wait after `failures` in a row. The jitter spreads out phones that lost one server. */
export const backoffMs = (failures) =>
  Math.min(LONGEST_MS, FIRST_MS * 2 ** (failures - 1)) * (0.5 + Math.random() / 2);
