const { once } = require('node:events');

module.exports = async function stopServer() {
  const server = globalThis.testServer;
  if (server.kill()) await once(server, 'exit');
};
