import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '#core/calendar-days.js';
import { fromAnotherClient, httpClient, ok } from './client.js';
import { addressesFarFrom, findRoute, pointsEvery } from './route-points.js';

const PING_SECONDS = 10;
const ROUTING_WAIT_MS = 20 * SECOND;

export const startTrip = async (owner, job, more) =>
  ok(await owner.put(`/trips/${randomUUID()}`, { jobId: job.id, ...more }));

/** A good ping from `point`, taken at the epoch ms `now` on a correct clock. */
export function pingAt({ lat, lng }, now) {
  const at = new Date(now).toISOString();
  return { lat, lng, accuracyM: 10, speedMps: null, at, sentAt: at };
}

/** An address that long drives lead to. */
export async function edgeOfTown({ places, region }) {
  const [{ text, placeId, lat, lng }] = await addressesFarFrom(places, region.center);
  return { addressText: text, placeId, lat, lng };
}

/**
 * Starts a trip on a test server, and gives a van that drives its real route of about `minutes`.
 * Nothing is sent yet. The owner and the job are made unless given.
 */
export async function startDrive(server, { owner: givenOwner, job: givenJob, minutes = 12 } = {}) {
  const owner = givenOwner ?? (await server.newOwner());
  const job = givenJob ?? (await owner.addJob(await edgeOfTown(server.adapters.geo)));
  const route = await findRoute(server.adapters.geo, job, minutes * 60);
  const points = pointsEvery(route, PING_SECONDS);
  const trip = await startTrip(owner, job);
  let driven = 0;

  // Each customer has an address of their own, and so a rate limit of their own.
  const customer = httpClient(server.url, fromAnotherClient());
  const state = async () => ok(await customer.get(`/t/${trip.token}/state`));

  /** One HTTP ping from any point, now; `fields` replace its own. Resolves to `{ended}`. */
  const ping = async (point, fields) =>
    ok(
      await owner.post(`/trips/${trip.id}/pings`, {
        ...pingAt(point, server.clock.now()),
        ...fields,
      }),
    );

  /** As `ping`, after moving the server's clock on by 10 s. */
  function pingLater(point, fields) {
    server.clock.advance(PING_SECONDS * SECOND);
    return ping(point, fields);
  }

  /** The state, once it has minutes: routing answers after the ping does. */
  async function routed() {
    for (const giveUpAt = Date.now() + ROUTING_WAIT_MS; Date.now() < giveUpAt; await pause(10)) {
      const current = await state();
      if (current.etaSeconds !== null) return current;
    }
    throw new Error('The trip never got an ETA');
  }

  /** Pings the route's next `count` points, 10 s apart. Resolves to the state, with its ETA. */
  async function step(count = 1) {
    for (const point of points.slice(driven, driven + count)) {
      await pingLater(point);
      driven += 1;
      if (driven === 1) await routed();
    }
    return state();
  }

  async function driveUntil(isFarEnough) {
    let current = await step();
    while (!isFarEnough(current) && driven < points.length) current = await step();
    return current;
  }

  /** Drives the rest of the way, and stands at the door until the trip ends or a minute is up. */
  async function arrive() {
    await step(points.length);
    for (let count = 0; count < 6; count += 1) {
      if ((await pingLater(job)).ended) break;
    }
    return state();
  }

  return {
    owner,
    job,
    trip,
    route,
    points,
    state,
    ping,
    pingLater,
    routed,
    step,
    driveUntil,
    arrive,
  };
}
