import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

/** 32 URL-safe characters, 192 bits. */
export const randomToken = () => randomBytes(24).toString('base64url');

export const hashToken = (token) => createHash('sha256').update(token).digest('hex');

export const isSameSecret = (a, b) =>
  timingSafeEqual(Buffer.from(hashToken(a)), Buffer.from(hashToken(b)));

/** For values with few possibilities, which a plain hash would not hide. */
export const keyedHash = (keys, text) =>
  createHmac('sha256', keys.secret).update(text).digest('hex');
