const metres = (a, b) =>
  Math.hypot(
    (a.lat - b.lat) * 111195,
    (a.lng - b.lng) * 111195 * Math.cos((a.lat * Math.PI) / 180),
  );

export function startFollowing(route, now) {
  return { points: route.points, seconds: route.seconds, index: 0, offRoute: false, at: now };
}

export function follow(state, fix) {
  const gaps = state.points.map(([lat, lng]) => metres(fix, { lat, lng }));
  const nearest = Math.min(...gaps);
  const offRoute = nearest > 150;
  const index = offRoute ? state.index : gaps.indexOf(nearest);
  const etaSeconds = Math.round(state.seconds * (1 - index / (state.points.length - 1)));
  return { state: { ...state, index, offRoute, at: fix.at }, etaSeconds, offRoute };
}

export function shouldRoute(state, lastCall, fix) {
  if (state && !state.offRoute) return false;
  return !lastCall || fix.at - lastCall.at >= 60_000 || metres(lastCall, fix) > 500;
}

export function adoptRoute(state, route, fix) {
  return follow(startFollowing(route, fix.at), fix);
}
export const headingOf = (state) => state?.heading;
