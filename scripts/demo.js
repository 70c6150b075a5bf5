import { setUp } from './setup.js';

// On a fresh clone the packages that the demo imports are not there until this has run.
setUp();
await import('./demo-server.js');
