import { createBilling } from './billing.js';
import { createLocalBus } from './bus.js';
import { createFiles } from './files.js';
import { createMail } from './mail.js';
import { createPostgresBus } from './postgres-bus.js';
import { createPush } from './push.js';
import { createWhatsApp } from './whatsapp.js';

/** Everything outside the process, as the settings choose it. */
export const createAdapters = async ({ config, keys, log, geo }) => ({
  geo,
  billing: createBilling(config),
  bus: config.databaseUrl ? await createPostgresBus(config.databaseUrl, log) : createLocalBus(),
  files: createFiles(config.dataDir),
  mail: createMail(config, log),
  push: createPush({ keys, config }),
  whatsapp: createWhatsApp(config),
});
