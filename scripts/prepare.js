// npm runs `prepare` after an install in this checkout, where the app can wait, and also when it
// packs this checkout or installs it from git, where the package must carry the built app.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';
import { ROOT } from './setup.js';

const { npm_command: command, npm_config_local_prefix: project = ROOT } = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isDependency = realpathSync(project) !== realpathSync(ROOT);

// npm hands --global on to the install that prepares its clone, which then links to a temporary folder.
if (process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true') {
  console.error('npm cannot install this from git with --global. Leave that out, or use npm pack.');
  process.exit(1);
}

if (isPacking || isDependency) {
  const { status } = spawnSync(
    process.execPath,
    ['--input-type=module', '-e', "import { setUp } from './scripts/setup.js'; setUp();"],
    {
      cwd: ROOT,
      // The standard output belongs to npm, which prints the file's name or JSON there.
      stdio: ['ignore', 2, 2],
      env: { ...process.env, npm_config_global: 'false' },
    },
  );
  process.exit(status ?? 1);
}
