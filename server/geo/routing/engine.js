import { createRequire } from 'node:module';
import path from 'node:path';

const PACKAGE = '@valhallajs/valhallajs';
const PLATFORMS = ['linux/x64', 'linux/arm64', 'darwin/arm64'];
const require = createRequire(import.meta.url);

function requireSupportedPlatform() {
  const platform = `${process.platform}/${process.arch}`;
  // Otherwise the report looks up the name of every open socket's peer.
  process.report.excludeNetwork = true;
  const lacksGlibc =
    process.platform === 'linux' && !process.report.getReport().header.glibcVersionRuntime;
  if (PLATFORMS.includes(platform) && !lacksGlibc) return;
  throw new Error(
    `The routing engine has no build for ${platform}${lacksGlibc ? ' without glibc' : ''}. ` +
      'It runs on Linux with glibc (x64 or arm64) and on macOS with Apple silicon. ' +
      'Run the server in WSL or in a Debian or Ubuntu container.',
  );
}

/** The native tile builder. The package's own wrapper exits 0 when the builder is killed. */
export function tileBuilderPath() {
  requireSupportedPlatform();
  const packageDir = path.dirname(require.resolve(PACKAGE));
  return path.join(packageDir, process.platform, process.arch, 'valhalla_build_tiles');
}

export const tilesDirIn = (regionDir) => path.resolve(regionDir, 'routing');

/**
 * Valhalla's configuration for a folder of tiles. Its own generator needs Python, so valhalla.json
 * holds its defaults, cut down to cars, with less memory reserved, longer traces allowed, and
 * searches that stop sooner once they have a path (`threshold_delta`, `costmatrix`).
 */
export function engineConfig(tilesDir) {
  const config = structuredClone(require('./valhalla.json'));
  config.mjolnir.tile_dir = tilesDir;
  return config;
}

// Once one Actor is garbage collected, later ones break, so none is ever let go.
const actors = [];

export function createActor(tilesDir) {
  requireSupportedPlatform();
  // Loaded here, not imported, so that an unsupported platform gets the message above.
  const { Actor } = require(PACKAGE);
  const actor = new Actor(engineConfig(tilesDir));
  actors.push(actor);
  return actor;
}
