const MAX_TILES_KEPT = 80;
const RETRY_MS = 5000;

/**
 * Loads and keeps tiles. A tile is a Map from kind to {path, features}: one Path2D of all its
 * shapes, and those that have a name as {name, points}.
 */
export function createTileSource(baseUrl, redraw) {
  const tiles = new Map();
  const loading = new Set();

  async function load(key) {
    loading.add(key);
    try {
      const response = await fetch(`${baseUrl}/${key}`);
      if (response.status === 404) return;
      if (!response.ok) throw new Error(`The server answered ${response.status}`);
      tiles.set(key, decode(await response.json()));
      if (tiles.size > MAX_TILES_KEPT) tiles.delete(tiles.keys().next().value);
      redraw();
    } catch {
      // Drawing asks again for what is missing.
      setTimeout(redraw, RETRY_MS);
    } finally {
      loading.delete(key);
    }
  }

  return {
    get: (key) => tiles.get(key),
    request(key) {
      if (!tiles.has(key) && !loading.has(key)) load(key);
    },
  };
}

function decode(features) {
  const kinds = new Map();
  for (const [kind, name, ...parts] of features) {
    if (!kinds.has(kind)) kinds.set(kind, { path: new Path2D(), features: [] });
    const { path, features: named } = kinds.get(kind);
    for (const steps of parts) {
      const points = [];
      for (let i = 0, x = 0, y = 0; i < steps.length; i += 2) {
        x += steps[i];
        y += steps[i + 1];
        if (i === 0) path.moveTo(x, y);
        else path.lineTo(x, y);
        points.push({ x, y });
      }
      if (name) named.push({ name, points });
    }
  }
  return kinds;
}
