/** The headline for a reading from `useTripProgress`. */
export function etaText({ phase, minutes, isEstimate }, t) {
  if (phase === 'waiting') return t('trip:eta.waiting');
  if (phase === 'stale') return t('trip:sharing.paused');
  if (phase === 'noEta') return t('trip:eta.none');
  return isEstimate ? t('trip:eta.estimate', { minutes }) : t('trip:eta.minutes', { minutes });
}
