import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

/** Listening on every address means "for my phone too", so links take the local network's. */
function reachableHost(host) {
  if (host !== '0.0.0.0' && host !== '::') return isIPv6(host) ? `[${host}]` : host;
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1'
  );
}

/** Links come from the settings and never from a request's Host header, which the sender chooses. */
export function createLinks(config, server) {
  const host = reachableHost(config.host);
  const origin = () =>
    config.publicUrl ?? `http://${host}:${server.address()?.port ?? config.port}`;
  return {
    origin,
    to: (path) => origin() + path,
    form: (business) => `${origin()}/f/${business.formSlug}`,
    tracking: (token) => `${origin()}/t/${token}`,
  };
}
