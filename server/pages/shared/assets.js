// Bundles each page's `client/main.js` and `style.css` in memory, once a process.
import { existsSync, readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

export const PAGES_DIR = fileURLToPath(new URL('..', import.meta.url));

const OPTIONS = {
  bundle: true,
  minify: true,
  write: false,
  charset: 'utf8',
  legalComments: 'none',
  outdir: 'assets',
  target: ['safari15', 'chrome90', 'firefox100'],
};

async function buildScripts(entry) {
  if (!existsSync(entry)) return [];
  const { outputFiles } = await build({
    ...OPTIONS,
    entryPoints: [entry],
    format: 'esm',
    splitting: true,
    entryNames: 'page-[hash]',
    chunkNames: 'part-[hash]',
    // A lazy part carries its styles as a string, so that they load only with it.
    loader: { '.css': 'text' },
  });
  return outputFiles.map(({ path, contents }) => [basename(path), Buffer.from(contents)]);
}

async function buildStyle(entry) {
  if (!existsSync(entry)) return '';
  return (await build({ ...OPTIONS, entryPoints: [entry] })).outputFiles[0].text;
}

async function buildAll() {
  const pages = new Map();
  const files = new Map();
  for (const name of readdirSync(PAGES_DIR)) {
    const scripts = await buildScripts(join(PAGES_DIR, name, 'client/main.js'));
    for (const [file, bytes] of scripts) files.set(file, bytes);
    const main = scripts.find(([file]) => file.startsWith('page-'));
    pages.set(name, {
      script: main && `/assets/${main[0]}`,
      style: await buildStyle(join(PAGES_DIR, name, 'style.css')),
    });
  }
  return { pages, files };
}

let built;

/** `pages` maps a page to `{script, style}`; `files` maps a name under /assets to its bytes. */
export const loadAssets = () => (built ??= buildAll());
