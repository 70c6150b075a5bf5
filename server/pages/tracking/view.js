import { countdown } from '#core/countdown.js';
import { formatClock, isolate } from '#core/format.js';

/**
 * The page's words for a trip's public state at the server's time `now`. The first HTML and the
 * browser's updates both come from here.
 */
export function describeTrip(state, now, { t, name, locale, timeZone }) {
  const clock = (at) => ({ time: isolate(formatClock(at, locale, timeZone)) });
  const business = { name: isolate(name) };
  const view = (phase, headline, detail) => ({
    phase,
    headline,
    detail,
    isLive: state.status === 'en_route',
    isEstimate: phase === 'counting' && state.isEstimate,
  });

  if (state.status === 'arrived') {
    return view('arrived', t('tracking:arrived'), t('tracking:arrivedDetail', business));
  }
  if (state.status !== 'en_route') {
    return view('ended', t('tracking:ended'), t('tracking:endedDetail', business));
  }

  const { phase, minutes, arrivesAt } = countdown(state, now);
  switch (phase) {
    case 'waiting':
      return view(phase, t('tracking:waiting'), t('tracking:waitingDetail'));
    case 'noEta':
      return view(phase, t('tracking:noEta'), t('tracking:noEtaDetail'));
    case 'stale': {
      const lastSeen = clock(Date.parse(state.position.lastFixAt));
      return view(phase, t('tracking:stale'), t('tracking:staleDetail', lastSeen));
    }
    default: {
      const headline = t('tracking:minutes', { count: minutes });
      return view(phase, headline, t('tracking:arrivesAt', clock(arrivesAt)));
    }
  }
}
