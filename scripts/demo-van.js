import { ok } from '../test/client.js';
import { pingAt } from '../test/drive.js';
import { pointsEvery } from '../test/route-points.js';

export const PING_SECONDS = 4;

/** Stands in for the owner's phone: each `ping` moves it along a real route to whichever trip is under way. */
export function createDemoVan(owner, router, depot) {
  let position = depot;
  let goal = null;
  let ahead = [];

  async function ping(now) {
    const { trip } = ok(await owner.get('/trips/active'));
    if (!trip?.destination) return;

    const nextGoal = JSON.stringify([trip.id, trip.destination]);
    if (nextGoal !== goal) {
      const route = await router.route(position, trip.destination);
      ahead = route ? [...pointsEvery(route, PING_SECONDS), trip.destination] : [];
      goal = nextGoal;
    }
    position = ahead.shift() ?? position;
    ok(await owner.post(`/trips/${trip.id}/pings`, pingAt(position, now)));
  }

  return { ping };
}
