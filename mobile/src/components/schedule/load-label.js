/** "Free" or "3 jobs"; null while the day's load is unknown. */
export function loadLabel(load, t) {
  if (!load) return null;
  return load.count === 0 ? t('jobs:free') : t('jobs:count', { count: load.count });
}
