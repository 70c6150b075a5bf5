// A test server in a process of its own, for the app's Jest tests. It prints `{url, dataDir}`.
import closeWithGrace from 'close-with-grace';
import { startTestServer } from './server.js';

const server = await startTestServer({
  env: { BILLING: 'local', PUBLIC_URL: process.env.PUBLIC_URL },
});
closeWithGrace({ logger: false }, () => server.close());
console.log(JSON.stringify({ url: server.url, dataDir: server.dataDir }));
