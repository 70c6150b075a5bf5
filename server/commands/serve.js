import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { commandLine } from '../command-line.js';
import { isOwnerAppBuilt } from '../http/owner-app.js';
import { startServer } from '../main.js';

function describe({ app, url }, config) {
  const { region } = app.context.adapters.geo;
  return [
    `Service Technician Tracker is ready at ${url}`,
    `  Owner app  ${isOwnerAppBuilt() ? `${url}/app` : 'not built: run npm start'}`,
    `  Data       ${config.dataDir}`,
    `  Email      ${config.smtpUrl ? 'sent by SMTP' : `not sent: sign-in codes are in ${join(config.dataDir, 'outbox')}`}`,
    region.isDemo
      ? `  Map        a made-up demo town. Load a real one: ${commandLine('region FILE.osm.pbf')}`
      : `  Map        ${region.name}, © OpenStreetMap contributors`,
  ].join('\n');
}

export async function run({ config }) {
  const server = await startServer(config, { onProgress: console.log });
  closeWithGrace({ delay: 10_000 }, async ({ err }) => {
    if (err) server.app.log.fatal({ err }, 'Stopping');
    await server.close();
  });
  console.log(`\n${describe(server, config)}\n`);
}
