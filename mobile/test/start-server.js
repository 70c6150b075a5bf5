const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const { createInterface } = require('node:readline');

/** One real server for the whole run. Each test signs up a business of its own on it. */
module.exports = async function startServer() {
  const server = spawn(process.execPath, [path.resolve(__dirname, '../../test/serve.js')], {
    // The app refuses to send loopback links. Nothing connects to this name.
    env: { ...process.env, PUBLIC_URL: 'https://tracker.example' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [line] = await Promise.race([
    once(createInterface(server.stdout), 'line'),
    once(server, 'exit').then(() => []),
  ]);
  if (!line) throw new Error('The test server did not start: see the messages above.');
  process.env.TEST_SERVER = line;
  process.once('exit', () => server.kill());
  globalThis.testServer = server;
};
