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

/** The route to `destination` that takes closest to `seconds`, from one of `count` real addresses. */
export async function findRoute({ places, router }, destination, seconds, count = 20) {
  const starts = await places.sample(count, 1000);
  const routes = await Promise.all(starts.map((start) => router.route(start, destination)));
  const miss = (route) => Math.abs(route.seconds - seconds);
  return routes.filter(Boolean).sort((a, b) => miss(a) - miss(b))[0];
}
