import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The path of a real map, drive or photo kept beside the checkout; null, with a printed reason, if absent. */
export function sharedFile(name) {
  const path = fileURLToPath(new URL(`../../shared/${name}`, import.meta.url));
  if (existsSync(path)) return path;
  console.warn(`Skipping what needs ../shared/${name}: it is not there.`);
  return null;
}
