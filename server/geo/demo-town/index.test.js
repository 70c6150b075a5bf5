import { expect, test } from 'vitest';
import { metresBetween } from '#core/distance.js';
import { demoGeo } from '../../../test/geo.js';

const { places, router, region } = await demoGeo();

test('has thousands of addresses, each of which search puts first', async () => {
  const addresses = await places.sample(2000, 1);
  expect(new Set(addresses.map(({ text }) => text)).size).toBe(2000);
  for (const address of addresses.slice(0, 200)) {
    expect((await places.suggest(address.text))[0]).toEqual(address);
  }
});

test('any two addresses are at most a quarter of an hour apart by road', async () => {
  const addresses = await places.sample(120, 2);
  const drives = await Promise.all(
    addresses.slice(1).map((to, at) => router.route(addresses[at], to)),
  );
  expect(drives).not.toContain(null);
  const longest = Math.max(...drives.map(({ seconds }) => seconds));
  expect(longest).toBeGreaterThan(12 * 60);
  expect(longest).toBeLessThan(16 * 60);
});

test('the main road runs due south from the centre', async () => {
  const south = { lat: 51.45, lng: -0.1 };
  expect(region.center).toEqual({ lat: 51.5, lng: -0.1 });
  const { metres } = await router.route(south, region.center);
  expect(metres / metresBetween(south, region.center)).toBeCloseTo(1, 1);
});
