import { relative } from 'node:path';
import { fileURLToPath } from 'node:url';

const cli = relative(process.cwd(), fileURLToPath(new URL('cli.js', import.meta.url)));

/** What an operator types to run a command from here. A checkout has none on the PATH. */
export const commandLine = (words) => `node ${cli} ${words}`;
