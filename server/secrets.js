import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

/** 32 URL-safe characters, 192 bits. */
export const randomToken = () => randomBytes(24).toString('base64url');

export const hashToken = (token) => createHash('sha256').update(token).digest('hex');

export const isSameSecret = (a, b) =>
  timingSafeEqual(Buffer.from(hashToken(a)), Buffer.from(hashToken(b)));

/** For values with few possibilities, which a plain hash would not hide. */
export const keyedHash = (keys, text) =>
  createHmac('sha256', keys.secret).update(text).digest('hex');

const cipherKey = (keys) => Buffer.from(keyedHash(keys, 'sealing'), 'hex');

/** Encrypts a JSON value for the database, with a key that stays outside it. */
export function seal(keys, value) {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', cipherKey(keys), iv);
  const sealed = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
  return [iv, cipher.getAuthTag(), sealed].map((part) => part.toString('base64url')).join('.');
}

export function unseal(keys, text) {
  const [iv, tag, sealed] = text.split('.').map((part) => Buffer.from(part, 'base64url'));
  const decipher = createDecipheriv('aes-256-gcm', cipherKey(keys), iv).setAuthTag(tag);
  return JSON.parse(Buffer.concat([decipher.update(sealed), decipher.final()]));
}
