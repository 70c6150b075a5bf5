import { metresBetween } from '#core/distance.js';
import { prefersStillness } from './van.js';

const CLOSE_ZOOM = 17;
const ONE_POINT_ZOOM = 16;
const PADDING = { top: 72, right: 52, bottom: 48, left: 52 };
const MAX_PADDING_SHARE = 0.6;
const MIN_ROOM = 100;

// The padding has room for a move of this share of the framed distance, so the view can rest.
const DRIFT_SHARE = 0.09;
const MIN_DRIFT_METRES = 20;
// The view also held where the van glided from. Only after a long glide is it worth closing in.
const PASSING_PATIENCE = 5;

/** In a strip of map too low for the padding, the padding shrinks. */
function paddingFor(height, bottomInset) {
  const room = Math.max(MIN_ROOM, height - bottomInset);
  const share = Math.min(1, (room * MAX_PADDING_SHARE) / (PADDING.top + PADDING.bottom));
  const covered = Math.max(0, height - room);
  return { ...PADDING, top: PADDING.top * share, bottom: PADDING.bottom * share + covered };
}

/** Keeps the van and the door in view, until the viewer takes the map over. */
export function createCamera(surface, element, onFollowingChange) {
  let isFollowing = true;
  let framed = null;
  let wanted = null;

  function frame({ animate }) {
    if (!isFollowing || !wanted) return;
    const { points, passing, bottomInset, zoom } = wanted;
    surface.fit([...points, ...passing], {
      padding: paddingFor(element.clientHeight, bottomInset),
      maxZoom: zoom ?? (points.length > 1 ? CLOSE_ZOOM : ONE_POINT_ZOOM),
      animate: animate && !prefersStillness(),
    });
    framed = wanted;
  }

  function hasDrifted() {
    const { points, bottomInset } = framed;
    if (points.length !== wanted.points.length || bottomInset !== wanted.bottomInset) return true;
    const allowed = Math.max(
      MIN_DRIFT_METRES,
      metresBetween(points[0], points.at(-1)) * DRIFT_SHARE,
    );
    const hasMoved = (key, metres) =>
      framed[key].some((point, index) => metresBetween(point, wanted[key][index]) > metres);
    return hasMoved('points', allowed) || hasMoved('passing', allowed * PASSING_PATIENCE);
  }

  function setFollowing(value) {
    isFollowing = value;
    onFollowingChange(value);
    frame({ animate: true });
  }

  return {
    /** `view` is {points, passing, bottomInset, zoom?}; `passing` points are shown but not waited for. */
    aim(view) {
      wanted = view;
      if (!framed || hasDrifted()) frame({ animate: Boolean(framed) });
    },
    reframe: () => frame({ animate: false }),
    release: () => setFollowing(false),
    follow: () => setFollowing(true),
  };
}
