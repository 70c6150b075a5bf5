// A test server in a process of its own, for the app's Jest tests. It prints `{url, dataDir, metaUrl}`.
import closeWithGrace from 'close-with-grace';
import { startGraphApi } from './graph-api.js';
import { startMetaRemote } from './meta-remote.js';
import { startTestServer } from './server.js';

const graph = await startGraphApi();
const server = await startTestServer({
  env: { BILLING: 'local', PUBLIC_URL: process.env.PUBLIC_URL, WHATSAPP_API_URL: graph.url },
});
const meta = await startMetaRemote(server, graph);
closeWithGrace({ logger: false }, () => Promise.all([server.close(), meta.close(), graph.close()]));
console.log(JSON.stringify({ url: server.url, dataDir: server.dataDir, metaUrl: meta.url }));
