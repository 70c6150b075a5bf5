import { expect, test } from 'vitest';
import { isLoopbackLink } from './loopback.js';

test.each([
  ['http://localhost:3000/f/a', true],
  ['http://[::1]:3000/f/a', true],
  ['https://app.localhost/f/a', true],
  ['http://192.168.1.20:3000/f/a', false],
  ['https://localhost.example.com/f/a', false],
])('%s is loopback: %s', (link, expected) => {
  expect(isLoopbackLink(link)).toBe(expected);
});
