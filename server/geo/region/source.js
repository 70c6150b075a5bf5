import { createWriteStream } from 'node:fs';
import { access, constants, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { startStep } from './progress.js';
import { RegionError } from './region-error.js';

const isUrl = (source) => /^[a-z]+:\/\//i.test(source);

function parseUrl(source) {
  const url = URL.parse(source);
  if (url?.protocol === 'https:' || url?.protocol === 'http:') return url;
  throw new RegionError('Give a file, or a URL that starts with https:// or http://.');
}

/** "liechtenstein-latest.osm.pbf" as "Liechtenstein". */
export function nameOf(source) {
  const words = basename(isUrl(source) ? parseUrl(source).pathname : source)
    .replace(/([-_](latest|\d{6,8}))?(\.osm)?\.pbf$/i, '')
    .replace(/([-_]|%20)+/g, ' ');
  return words.replace(/(?<=^| )\p{L}/gu, (letter) => letter.toUpperCase()).trim() || 'Region';
}

async function checkFile(path) {
  try {
    await access(path, constants.R_OK);
  } catch (error) {
    const isMissing = ['ENOENT', 'ENOTDIR'].includes(error.code);
    throw new RegionError(
      isMissing ? `There is no file at ${path}.` : `Cannot read ${path} (${error.code}).`,
    );
  }
  if (!(await stat(path)).isFile()) throw new RegionError(`${path} is not a file.`);
}

async function download(url, path, onProgress) {
  // Messages name only the host: the rest of a URL may hold a key.
  const report = startStep(`Downloading from ${url.host}`, onProgress);
  const failed = (reason) => new RegionError(`The download from ${url.host} failed: ${reason}.`);
  const response = await fetch(url).catch(({ cause }) => {
    throw failed(cause?.code ?? cause?.message ?? 'the URL was refused');
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw failed(`the server answered ${response.status} ${response.statusText}`.trim());
  }

  const total = Number(response.headers.get('content-length'));
  async function* counted() {
    let received = 0;
    try {
      for await (const chunk of response.body ?? []) {
        received += chunk.length;
        if (total > 0) report(Math.min(1, received / total));
        yield chunk;
      }
    } catch {
      throw failed(`the connection broke after ${received} bytes`);
    }
  }
  await pipeline(counted, createWriteStream(path));
}

/** The path of the extract on this machine: the file itself, or a download placed in `dir`. */
export async function fetchSource(source, dir, { onProgress }) {
  if (!isUrl(source)) {
    await checkFile(source);
    return source;
  }
  const path = join(dir, 'download.osm.pbf');
  await download(parseUrl(source), path, onProgress);
  return path;
}
