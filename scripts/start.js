import { setUp } from './setup.js';

setUp();
await import('../server/cli.js');
