import { importRegion } from '../geo/region/import.js';
import { RegionError } from '../geo/region/region-error.js';

export async function run({ args: [source], config }) {
  try {
    const { name, addresses } = await importRegion(source, config.dataDir, {
      onProgress: console.log,
    });
    console.log(
      `\nLoaded ${name}, with ${addresses.toLocaleString('en')} addresses. Restart the server to use it.`,
    );
    console.log('Map data © OpenStreetMap contributors, ODbL 1.0.');
  } catch (error) {
    if (!(error instanceof RegionError)) throw error;
    throw new RegionError(`${error.message}\nThe region in use is unchanged.`);
  }
}
