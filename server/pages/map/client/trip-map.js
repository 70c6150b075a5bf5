import { createCamera } from './camera.js';
import { addVan } from './van.js';

const AREA_ZOOM = 14;
const PIN_ZOOM = 17;
const DRAG_PIXELS = 6;

const placeOf = (point) => point && { lat: point.lat, lng: point.lng };
const samePlace = (a, b) => a?.lat === b?.lat && a?.lng === b?.lng;

/**
 * Brings the markup of map.eta to life: Google Maps when the server has a key, and the keyless map
 * otherwise or when Google fails. Either is a surface: {addMarker, fit, zoomBy}.
 *
 * `show({destination, position, stale, bottomInset, area})` may be called at once and at any rate.
 * With `onPick`, a tap or a drag of the pin chooses a new destination.
 */
export function createTripMap(root, { onPick } = {}) {
  const settings = JSON.parse(root.dataset.settings);
  const part = (name) => root.querySelector(`.map-${name}`);
  const markerOf = (name) => part('markers').content.querySelector(`.map-${name}`).cloneNode(true);
  let trip = null;
  let stage = null;
  let attempt = 0;
  let picked = null;

  async function mount(provider, load) {
    const mine = ++attempt;
    stage?.van?.remove();
    stage = null;
    // A new element each time, so that the two maps are never on the page together.
    const element = document.createElement('div');
    part('surface').replaceChildren(element);
    const { createSurface } = await load();
    const surface = await createSurface(element, settings, { onTap: pick, onRefused: useKeyless });
    if (mine !== attempt) return;
    const camera = createCamera(
      surface,
      root,
      (isFollowing) => (part('follow').hidden = isFollowing),
    );
    stage = { surface, camera };
    root.dataset.provider = provider;
    draw();
  }

  const useGoogle = () => mount('google', () => import('./google-surface.js')).catch(useKeyless);

  function useKeyless() {
    mount('keyless', () => import('./keyless/surface.js')).catch(() => {
      root.dataset.provider = 'none';
    });
  }

  function pick(place) {
    if (!onPick) return;
    picked = place;
    stage.camera.release();
    onPick(place);
  }

  function draw() {
    if (!stage || !trip) return;
    const { surface, camera } = stage;
    const { destination, position, stale, area, bottomInset = 0 } = trip;

    if (destination) {
      const options = { zIndex: 1, onDrop: onPick && pick };
      stage.pin ??= surface.addMarker(markerOf('pin'), destination, options);
      stage.pin.moveTo(destination);
    }
    if (position) {
      stage.vanElement ??= markerOf('van');
      stage.vanElement.classList.toggle('is-stale', stale);
      stage.van ??= addVan(surface, stage.vanElement, position);
      stage.van.moveTo(position);
    }

    const points = [position, destination].filter(Boolean);
    const passing = position ? [stage.van.shownAt()] : [];
    camera.aim(
      points.length > 0
        ? { points, passing, bottomInset, zoom: onPick && PIN_ZOOM }
        : { points: [area ?? settings.center], passing, bottomInset, zoom: AREA_ZOOM },
    );
  }

  function zoomBy(steps) {
    stage.camera.release();
    stage.surface.zoomBy(steps);
  }

  onGesture(part('surface'), () => stage?.camera.release());
  part('follow').addEventListener('click', () => stage.camera.follow());
  part('zoom-in').addEventListener('click', () => zoomBy(1));
  part('zoom-out').addEventListener('click', () => zoomBy(-1));
  const resizing = new ResizeObserver(() => stage?.camera.reframe());
  resizing.observe(root);
  if (settings.google) useGoogle();
  else useKeyless();

  return {
    show(next) {
      const isKnown = (place) => samePlace(place, next.destination);
      const isPinMovedElsewhere = trip && !isKnown(trip.destination) && !isKnown(picked);
      trip = { ...next, destination: placeOf(next.destination), position: placeOf(next.position) };
      root.style.setProperty('--inset', `${next.bottomInset ?? 0}px`);
      draw();
      if (isPinMovedElsewhere) stage?.camera.follow();
    },

    /** Takes the map, and with it every trace of a position, off the page. */
    remove() {
      attempt++;
      stage?.van?.remove();
      stage = null;
      resizing.disconnect();
      root.remove();
    },
  };
}

// Read from the pointer and keys, since neither map says who moved its view.
function onGesture(element, notify) {
  const listen = (type, listener) =>
    element.addEventListener(type, listener, { capture: true, passive: true });
  let press = null;
  listen('pointerdown', (event) => (press = event));
  listen('pointermove', ({ buttons, x, y }) => {
    if (buttons && press && Math.hypot(x - press.x, y - press.y) > DRAG_PIXELS) notify();
  });
  listen('keydown', ({ key }) => /^(Arrow|[-+=]$)/.test(key) && notify());
  listen('wheel', notify);
  listen('dblclick', notify);
}
