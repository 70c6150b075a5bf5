import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { openGeo } from '../server/geo/index.js';

export const GEO_CACHE = fileURLToPath(
  new URL('../node_modules/.cache/test-regions', import.meta.url),
);

let opened;

/** The demo town, built once for all test files. */
export const demoGeo = () => (opened ??= openGeo(join(GEO_CACHE, 'demo')));
