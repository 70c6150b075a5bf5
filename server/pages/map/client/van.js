import { metresBetween } from '#core/distance.js';

const MIN_GLIDE_MS = 800;
const MAX_GLIDE_MS = 5000;
const MAX_GLIDE_METRES = 1500;
const MIN_HEADING_METRES = 12;

export const prefersStillness = () => matchMedia('(prefers-reduced-motion: reduce)').matches;

/** The van's marker. It glides to each new fix, taking about as long as the fix took to come. */
export function addVan(surface, element, position) {
  const marker = surface.addMarker(element, position, { zIndex: 2 });
  let shown = position;
  let target = position;
  let movedAt = performance.now();
  let heading = 0;
  let frame;

  function show(at) {
    shown = at;
    marker.moveTo(at);
  }

  function turnTowards(to) {
    const east = (to.lng - target.lng) * Math.cos((to.lat * Math.PI) / 180);
    const degrees = (Math.atan2(east, to.lat - target.lat) * 180) / Math.PI;
    // The short way round, or the pointer would spin when it passes south.
    heading = degrees + 360 * Math.round((heading - degrees) / 360);
    element.style.setProperty('--heading', `${heading}deg`);
    element.classList.add('has-heading');
  }

  function glide(from, to, duration) {
    const startedAt = performance.now();
    const step = () => {
      const share = Math.min(1, (performance.now() - startedAt) / duration);
      const between = (key) => from[key] + (to[key] - from[key]) * share;
      show(share < 1 ? { lat: between('lat'), lng: between('lng') } : to);
      if (share < 1) frame = requestAnimationFrame(step);
    };
    step();
  }

  return {
    shownAt: () => shown,

    moveTo(to) {
      const metres = metresBetween(target, to);
      if (metres === 0) return;
      if (metres >= MIN_HEADING_METRES) turnTowards(to);
      const gap = performance.now() - movedAt;
      movedAt += gap;
      target = to;
      cancelAnimationFrame(frame);
      if (metres > MAX_GLIDE_METRES || document.hidden || prefersStillness()) show(to);
      else glide(shown, to, Math.min(MAX_GLIDE_MS, Math.max(MIN_GLIDE_MS, gap)));
    },

    remove() {
      cancelAnimationFrame(frame);
      marker.remove();
    },
  };
}
