import { createTripMap } from '../../map/client/trip-map.js';
import { pageData } from '../../shared/client/page-data.js';
import { describeTrip } from '../view.js';
import { byId, setShown, setText } from './dom.js';
import { followTrip, request } from './live-trip.js';
import { createReminder } from './reminder.js';
import { createTranslator } from './translate.js';

const TICK_MS = 1000;

function start({ state: firstState, ...settings }) {
  const t = createTranslator(settings.messages, settings.locale);
  const trip = followTrip(settings.path, firstState, {
    onChange: draw,
    onGone: () => location.reload(),
  });
  const reminder = createReminder({ settings, t, trip, redraw: draw });
  const mapElement = document.querySelector('.map');
  const map = createTripMap(mapElement);
  const ticking = setInterval(draw, TICK_MS);

  function draw() {
    const { state, now, isOffline } = trip.read();
    const view = describeTrip(state, now, { ...settings, t });
    byId('page').dataset.phase = view.phase;
    setText('headline', view.headline);
    setText('detail', view.detail);
    document.title = `${view.headline} · ${settings.name}`;
    if (!view.isLive) return finish();

    setShown('estimate', view.isEstimate);
    setText('offline', isOffline ? t('tracking:offline') : '');
    reminder.draw(state, view);
    map.show({
      destination: state.destination,
      position: state.position,
      stale: view.phase === 'stale',
      // The panel's round corners cover the foot of the map.
      bottomInset: -parseFloat(getComputedStyle(mapElement.parentElement).marginBottom),
    });
  }

  function finish() {
    if (!mapElement.isConnected) return;
    clearInterval(ticking);
    map.remove();
    reminder.close();
    for (const element of document.querySelectorAll('[data-live]')) element.remove();
  }

  draw();
  reportOpening(settings.path);
}

// Only a page that someone can see counts: previews and preloads do not.
function reportOpening(path) {
  const retry = (target, type) =>
    target.addEventListener(type, () => reportOpening(path), { once: true });
  if (document.hidden) retry(document, 'visibilitychange');
  else request(`${path}/opened`, { method: 'POST' }).catch(() => retry(window, 'online'));
}

// A trip that is over has no data, and its page needs no script.
if (byId('page-data')) {
  start(pageData());
  // It holds the first position, which must not outlast the trip.
  byId('page-data').remove();
}
