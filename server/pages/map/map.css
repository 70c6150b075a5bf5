@import '../shared/icon.css';

.map {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  background: #f5f3ef;
}

.map-surface,
.map-surface > div {
  position: absolute;
  inset: 0;
}

/* Google's logo and terms stand at its map's foot, and must not be covered. */
.map[data-provider='google'] .map-surface {
  bottom: var(--inset, 0);
}

.map-surface > div:focus-visible {
  outline-offset: -3px;
}

.map-failure {
  display: none;
  position: absolute;
  inset: 0;
  place-content: center;
  gap: 12px;
  padding: 16px 16px var(--inset);
  color: var(--secondary);
}

.map[data-provider='none'] .map-failure {
  display: grid;
}

.map-credit {
  position: absolute;
  z-index: 1;
  inset-block-start: 0;
  inset-inline-end: 0;
  padding: 2px 8px;
  border-end-start-radius: 8px;
  background: #fff;
  color: var(--secondary);
  font-size: 0.6875rem;
  line-height: 1.4;
}

.map-credit a {
  color: inherit;
  text-decoration: none;
}

.map:not([data-provider='keyless']) .map-credit {
  display: none;
}

.map-controls {
  position: absolute;
  z-index: 1;
  inset-block-end: calc(var(--inset, 0px) + 16px);
  inset-inline-end: 16px;
  display: grid;
  gap: 8px;
}

.map-controls button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: #fff;
  color: var(--text);
  box-shadow: 0 1px 6px rgb(0 0 0 / 30%);
  cursor: pointer;
}

.map-controls button:active {
  background: var(--divider);
}

.map:is(:not([data-provider]), [data-provider='none']) .map-controls {
  display: none;
}

/* Fingers pinch, unless they are placing a pin in gloves. */
@media (pointer: coarse) {
  .map:not(.can-pick) :is(.map-zoom-in, .map-zoom-out) {
    display: none;
  }
}

/* A marker is a point with no size, which both maps put on its place. Its picture hangs on it. */
.map-van,
.map-pin {
  position: relative;
  width: 0;
  height: 0;
}

.map-pin svg {
  position: absolute;
  top: -48px;
  left: -22px;
  width: 44px;
  height: 52px;
  color: var(--onAccent);
  filter: drop-shadow(0 2px 2px rgb(0 0 0 / 40%));
}

.map-pin-body {
  fill: var(--accent);
  stroke: var(--onAccent);
}

.map-van {
  --van: var(--primary);
  --onVan: var(--onPrimary);
  --vanInk: var(--primaryInk);
}

.map-van.is-stale {
  --van: #7c828d;
  --onVan: #fff;
  --vanInk: #7c828d;
}

.map-van-disc,
.map-van::before,
.map-van::after {
  position: absolute;
  inset: -21px;
  border-radius: 50%;
}

.map-van-disc {
  z-index: 1;
  display: grid;
  place-items: center;
  border: 3px solid var(--onVan);
  background: var(--van);
  color: var(--onVan);
  box-shadow: 0 2px 6px rgb(0 0 0 / 40%);
  transition: background 0.4s;
}

.map-van:not(.is-stale)::before {
  content: '';
  background: var(--vanInk);
  opacity: 0;
}

.map-van.has-heading:not(.is-stale)::after {
  content: '';
  inset: -32px;
  background: var(--vanInk);
  clip-path: polygon(50% 0, 68% 22%, 32% 22%);
  transform: rotate(var(--heading));
  transition: transform 0.8s;
}

@media (prefers-reduced-motion: no-preference) {
  .map-van::before {
    animation: map-pulse 2.4s ease-out infinite;
  }
}

@keyframes map-pulse {
  from {
    opacity: 0.35;
  }

  to {
    opacity: 0;
    transform: scale(2.1);
  }
}

/* The rules of Leaflet's style sheet that the modules in use depend on. */
.leaflet-container {
  z-index: 0;
  overflow: hidden;
  touch-action: none;
  user-select: none;
  -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent;
  cursor: grab;
}

.leaflet-pane,
.leaflet-marker-icon,
.leaflet-image-layer {
  position: absolute;
  top: 0;
  left: 0;
}

.leaflet-image-layer,
.leaflet-marker-icon:not(.leaflet-interactive) {
  pointer-events: none;
}

.leaflet-marker-pane {
  z-index: 600;
}

.leaflet-zoom-animated {
  transform-origin: 0 0;
}

.leaflet-zoom-anim .leaflet-zoom-animated {
  transition: transform 0.25s cubic-bezier(0, 0, 0.25, 1);
}
