import {
  createDecipheriv,
  createECDH,
  createPublicKey,
  hkdfSync,
  randomBytes,
  randomUUID,
  verify,
} from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const derive = (secret, salt, info, length) =>
  Buffer.from(hkdfSync('sha256', secret, salt, info, length));

/** What a browser does with a push (RFC 8291), written apart from the library that encrypts it. */
function decrypt(body, ecdh, auth) {
  const salt = body.subarray(0, 16);
  const senderKey = body.subarray(21, 21 + body[20]);
  const record = body.subarray(21 + body[20]);
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), ecdh.getPublicKey(), senderKey]);
  const secret = derive(ecdh.computeSecret(senderKey), auth, info, 32);
  const key = derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16);
  const decipher = createDecipheriv(
    'aes-128-gcm',
    key,
    derive(secret, salt, 'Content-Encoding: nonce\0', 12),
  );
  decipher.setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)));
}

/** The VAPID key and claims of a request (RFC 8292), or null if its signature is wrong. */
function senderOf(authorization) {
  const [, header, claims, signature, key] = /^vapid t=(.+)\.(.+)\.(.+), k=(.+)$/.exec(
    authorization,
  );
  const point = Buffer.from(key, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((part) =>
    part.toString('base64url'),
  );
  const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const isSigned = verify(
    'sha256',
    Buffer.from(`${header}.${claims}`),
    { key: publicKey, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  return isSigned ? { key, ...JSON.parse(Buffer.from(claims, 'base64url')) } : null;
}

/** A push service and its browsers on a local port. Give `post` to `createPush`, which then reaches only this. */
export async function startPushService() {
  const deliveries = new Map();
  const server = createServer(async (request, response) => {
    response.statusCode =
      deliveries.get(request.url)?.(request.headers, await buffer(request)) ?? 404;
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  /** The service answers its first requests with `refusals`, and takes the rest. */
  function newBrowser(refusals = []) {
    const ecdh = createECDH('prime256v1');
    const auth = randomBytes(16);
    const path = `/fcm/send/${randomUUID()}`;
    const keys = { p256dh: ecdh.generateKeys('base64url'), auth: auth.toString('base64url') };
    const browser = {
      subscription: { endpoint: `https://fcm.googleapis.com${path}`, keys },
      requests: 0,
      received: [],
    };
    deliveries.set(path, (headers, body) => {
      const refusal = refusals[browser.requests];
      browser.requests += 1;
      if (refusal) return refusal;
      browser.received.push({
        headers,
        sender: senderOf(headers.authorization),
        message: decrypt(body, ecdh, auth),
      });
      return 201;
    });
    return browser;
  }

  return {
    url,
    newBrowser,
    post: (endpoint, request) => fetch(url + new URL(endpoint).pathname, request),
    close() {
      server.closeAllConnections();
      return once(server.close(), 'close');
    },
  };
}
