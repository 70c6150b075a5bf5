import { metresBetween } from '#core/distance.js';

/** Points along a route's line, about `metres` apart, with its first and its last. */
export function pointsAlong(route, metres) {
  const line = route.points.map(([lat, lng]) => ({ lat, lng }));
  const points = [line[0]];
  let untilNext = metres;
  for (let index = 1; index < line.length; index += 1) {
    const [from, to] = [line[index - 1], line[index]];
    const length = metresBetween(from, to);
    for (; untilNext < length; untilNext += metres) {
      const share = untilNext / length;
      points.push({
        lat: from.lat + (to.lat - from.lat) * share,
        lng: from.lng + (to.lng - from.lng) * share,
      });
    }
    untilNext -= length;
  }
  return [...points, line.at(-1)];
}

/** Where a van that keeps the route's average speed is, every `seconds`. */
export const pointsEvery = (route, seconds) =>
  pointsAlong(route, (route.metres / route.seconds) * seconds);

const TRIED_STARTS = 16;

/** Real addresses, the furthest from `point` first. */
export async function addressesFarFrom(places, point) {
  const addresses = await places.sample(300, 1000);
  return addresses.sort((a, b) => metresBetween(b, point) - metresBetween(a, point));
}

/** The route from a real address to `destination` that takes closest to `seconds`. */
export async function findRoute({ places, router }, destination, seconds) {
  const addresses = await addressesFarFrom(places, destination);
  const furthest = metresBetween(addresses[0], destination);
  const starts = Array.from({ length: TRIED_STARTS }, (_, index) =>
    addresses.findLast(
      (address) => metresBetween(address, destination) >= furthest * ((index + 1) / TRIED_STARTS),
    ),
  );
  const routes = await Promise.all(starts.map((start) => router.route(start, destination)));
  const miss = (route) => Math.abs(route.seconds - seconds);
  return routes.filter(Boolean).sort((a, b) => miss(a) - miss(b))[0];
}
