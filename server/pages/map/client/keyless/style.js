// The keyless map's look. Widths are in pixels at zooms 10, 13, 16 and 19.

export const LAND = '#f5f3ef';
const WATER = '#a8d4f2';

/** Fills, from the bottom up. */
export const AREAS = {
  town: '#eeebe6',
  works: '#ebe8ea',
  campus: '#f3ecdc',
  sand: '#f5ecc9',
  grass: '#e4efd6',
  wood: '#cfe5c4',
  park: '#c9e8bb',
  water: WATER,
};

export const BUILDING = { fill: '#e1ddd6', outline: '#d0cbc2', fromZoom: 16 };

/** Lines under the roads, from the bottom up. */
export const LINES = {
  stream: { color: WATER, widths: [0.4, 0.7, 1.6, 5] },
  river: { color: WATER, widths: [1.2, 2.5, 7, 24] },
  path: { color: '#cfc8bb', widths: [0.5, 0.6, 1.1, 2.2], dash: [3, 3] },
  rail: { color: '#b9b9c0', widths: [0.6, 1.1, 2, 3.5] },
};

/** The light sleepers drawn over a railway at street zooms. */
export const SLEEPERS = { color: LAND, widths: [0.2, 0.4, 1, 2], dash: [6, 8], fromZoom: 14 };

/** Roads, from the bottom up. One too narrow for a casing is drawn in its casing's colour. */
export const ROADS = {
  lane: { color: '#ffffff', casing: '#dcd8d0', widths: [0.3, 0.5, 3, 14] },
  street: { color: '#ffffff', casing: '#d0cbc2', widths: [0.5, 1.2, 7, 30] },
  tertiary: { color: '#ffffff', casing: '#ccc7be', widths: [0.7, 2.4, 9, 34] },
  ramp: { color: '#fbd595', casing: '#e2ae5e', widths: [0.6, 1.6, 5, 22] },
  secondary: { color: '#fff7dc', casing: '#dfcf9f', widths: [1, 3.2, 10, 38] },
  primary: { color: '#fde9ae', casing: '#e3c376', widths: [1.8, 4, 11, 40] },
  motorway: { color: '#fbd595', casing: '#e2ae5e', widths: [2.2, 4.2, 11, 42] },
};

/** Names, in the order in which they claim room. Those `along` follow their line. */
export const LABELS = {
  city: { weight: 700, size: 15, color: '#33373d' },
  village: { weight: 600, size: 13, color: '#43484f' },
  district: { weight: 600, size: 12, color: '#5b6472' },
  primary: { along: true, weight: 500, size: 11.5, color: '#54492f', fromZoom: 13 },
  motorway: { along: true, weight: 500, size: 11.5, color: '#5a4520', fromZoom: 12 },
  secondary: { along: true, weight: 500, size: 11.5, color: '#4f5359' },
  river: { along: true, weight: 500, size: 11.5, color: '#2b6591' },
  tertiary: { along: true, weight: 500, size: 11, color: '#53575e' },
  parkName: { weight: 500, size: 11, color: '#386b35' },
  street: { along: true, weight: 400, size: 11, color: '#53575e' },
  campusName: { weight: 500, size: 11, color: '#6f5f3c', fromZoom: 17 },
  lane: { along: true, weight: 400, size: 10.5, color: '#5f636a', fromZoom: 17 },
  path: { along: true, weight: 400, size: 10.5, color: '#5f636a', fromZoom: 18 },
  number: { weight: 400, size: 10, color: '#625d55', fromZoom: 18, bare: true },
};

/** A width at any zoom: geometric between the stated ones, so that roads grow evenly. */
export function widthAt(widths, zoom) {
  const place = Math.min(3, Math.max(0, (zoom - 10) / 3));
  const below = Math.min(2, Math.floor(place));
  return widths[below] * (widths[below + 1] / widths[below]) ** (place - below);
}
