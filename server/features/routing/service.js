import { invalid, tooOften } from '../../errors.js';

// Days are worked out one at a time, so one business may not fill that queue.
const DAYS_AT_ONCE = 4;
const RETRY_AFTER_SECONDS = 5;

export function createRoutingService({ adapters }) {
  const daysUnderWay = new Map();

  function countDays(businessId, change) {
    const count = (daysUnderWay.get(businessId) ?? 0) + change;
    if (count > 0) daysUnderWay.set(businessId, count);
    else daysUnderWay.delete(businessId);
  }

  async function etaSeconds(from, to) {
    const route = await adapters.geo.router.route(from, to);
    if (!route) throw invalid([], 'off_map');
    return route.seconds;
  }

  async function driveTimes(business, points) {
    if (daysUnderWay.get(business.id) >= DAYS_AT_ONCE) throw tooOften(RETRY_AFTER_SECONDS);
    countDays(business.id, 1);
    try {
      return await adapters.geo.router.matrix(points);
    } finally {
      countDays(business.id, -1);
    }
  }

  return { etaSeconds, driveTimes };
}
