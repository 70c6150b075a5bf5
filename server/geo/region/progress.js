const QUIET_MS = 2000;

/** Announces a step, and returns a function that reports its share done, every two seconds. */
export function startStep(label, onProgress) {
  let lastAt = performance.now();
  let lastPercent = 0;
  onProgress?.(`${label}...`);
  return (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (percent === lastPercent || performance.now() - lastAt < QUIET_MS) return;
    [lastAt, lastPercent] = [performance.now(), percent];
    onProgress?.(`${label}: ${percent}%`);
  };
}
