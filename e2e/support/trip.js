import { expect } from 'vitest';
import { openPhonePage } from '../../test/browser.js';

export const LOCATION_ALLOWED = ['geolocation', 'clipboard-read', 'clipboard-write'];

export const geolocationOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng, accuracy: 8 });

export const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());

export const tripBar = (page) => page.getByRole('button', { name: /^Live trip/ });

/** Notes each address that the app hands to another app, instead of leaving this machine. */
export async function catchHandovers(page) {
  await page.evaluate(() => {
    window.handovers = [];
    window.open = (url) => void window.handovers.push(url);
    navigator.share = async ({ text }) => void window.handovers.push(text);
  });
  return () => page.evaluate(() => window.handovers);
}

/** Moves the owner's phone, and waits until the server shows it there. */
export async function moveVan(page, server, token, point) {
  await page.context().setGeolocation(geolocationOf(point));
  const shown = async () => (await server.public.get(`/t/${token}/state`)).body.position;
  await expect.poll(shown, { timeout: 30_000 }).toMatchObject({ lat: point.lat, lng: point.lng });
}

/** The customer's own phone, on the tracking link. */
export async function openAsCustomer(browser, url) {
  const page = await openPhonePage(browser);
  await page.goto(url);
  const marker = (name) => page.getByRole('img', { name, exact: true });
  return {
    page,
    van: marker('Current position'),
    headline: () => page.locator('#headline').textContent(),
    /** Where the van is drawn in relation to the door, which panning the map leaves alone. */
    async vanOffset() {
      const [van, door] = await Promise.all(
        ['Current position', 'Destination'].map((name) => marker(name).boundingBox()),
      );
      return [Math.round(van.x - door.x), Math.round(van.y - door.y)];
    },
  };
}
