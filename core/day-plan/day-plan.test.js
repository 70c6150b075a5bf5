import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toTime } from '../calendar-days.js';
import { bestOrder } from './best-order.js';
import { forecastDay } from './forecast.js';

const NOW = Date.parse('2027-03-10T09:00:00Z');
const minutesAgo = (minutes) => new Date(NOW - minutes * 60_000).toISOString();

/** A job `km` along one straight road, on which a kilometre takes a minute. */
const job = (id, km, window = '08:00-18:00', rest = {}) => ({
  id,
  km,
  status: 'scheduled',
  lat: km === null ? null : km / 111.195,
  lng: km === null ? null : 0,
  windowStart: window.split('-')[0],
  windowEnd: window.split('-')[1],
  ...rest,
});
const alongRoad = (from, to) => Math.abs((from?.km ?? 0) - to.km) * 60;
const day = (jobs, rest) => ({ jobs, driveSeconds: alongRoad, nowMinute: 540, now: NOW, ...rest });
const finished = (arrivedAgo, completedAgo) => ({
  status: 'completed',
  history: [
    { status: 'arrived', at: minutesAgo(arrivedAgo) },
    { status: 'completed', at: minutesAgo(completedAgo) },
  ],
});
const onSite = (ago) => ({
  status: 'arrived',
  history: [{ status: 'arrived', at: minutesAgo(ago) }],
});

describe('forecastDay', () => {
  it('chains drives and visits, waits for a window and flags a missed one', () => {
    const jobs = [
      job('a', 10, '09:00-10:00'),
      job('b', 15, '11:00-13:00'),
      job('c', 45, '10:00-12:00'),
    ];
    expect(forecastDay(day(jobs))).toEqual({
      stops: {
        a: { driveSeconds: 600, arrivalMinute: 550, lateMinutes: 0 },
        b: { driveSeconds: 300, arrivalMinute: 660, lateMinutes: 0 },
        c: { driveSeconds: 1800, arrivalMinute: 735, lateMinutes: 15 },
      },
      finishMinute: 780,
    });
  });

  it('has no finish when nothing is open', () => {
    const jobs = [
      job('a', 1, undefined, finished(60, 10)),
      job('b', 2, undefined, { status: 'cancelled' }),
    ];
    expect(forecastDay(day(jobs))).toEqual({ stops: {}, finishMinute: null });
  });

  it('takes the job under way first, at its live ETA', () => {
    const jobs = [job('a', 30), job('b', 20, '08:00-09:05', { status: 'en_route' })];
    const { stops } = forecastDay(day(jobs, { activeEtaSeconds: 720 }));
    expect(stops.b).toMatchObject({ arrivalMinute: 552, lateMinutes: 7 });
    expect(stops.a).toMatchObject({ driveSeconds: 600, arrivalMinute: 552 + 45 + 10 });
  });

  it('counts what is left of the present visit, and five minutes when it overruns', () => {
    const arrivalAfter = (ago) =>
      forecastDay(day([job('a', 5, undefined, onSite(ago)), job('b', 15)])).stops.b.arrivalMinute;
    expect(arrivalAfter(30)).toBe(540 + 15 + 10);
    expect(arrivalAfter(200)).toBe(540 + 5 + 10);
  });

  it('learns the length of a visit, and where the van stands, from finished jobs', () => {
    const done = [
      job('a', 7, undefined, finished(20, 10)),
      job('b', 3, undefined, finished(60, 50)),
    ];
    const { stops, finishMinute } = forecastDay(day([...done, job('c', 9)]));
    expect(stops.c.driveSeconds).toBe(120);
    expect(finishMinute).toBe(540 + 2 + 10);
  });

  it('allows time for a job with no pin or no route, without showing an invented drive', () => {
    const driveSeconds = (from, to) => (to.id === 'c' ? null : alongRoad(from, to));
    const { stops } = forecastDay(
      day([job('a', 0), job('b', null), job('c', 4.8)], { driveSeconds }),
    );
    expect(stops.b).toMatchObject({ driveSeconds: null, arrivalMinute: 540 + 45 + 10 });
    expect(stops.c).toMatchObject({ driveSeconds: null, arrivalMinute: 595 + 45 + 10 });
  });
});

/** Lateness and driving, worked out from the forecast and not from the search's own sums. */
function score(input, jobs) {
  const stops = Object.values(forecastDay({ ...input, jobs }).stops);
  const sum = (key) => stops.reduce((total, stop) => total + (stop[key] ?? 0), 0);
  return { late: sum('lateMinutes'), drive: sum('driveSeconds') };
}
const isBetter = (a, b) => a.late < b.late || (a.late === b.late && a.drive < b.drive);
const inOrder = (jobs, ids) => ids.map((id) => jobs.find((candidate) => candidate.id === id));

function* permutations(items) {
  if (items.length <= 1) return yield items;
  for (const first of items) {
    for (const rest of permutations(items.filter((item) => item !== first))) yield [first, ...rest];
  }
}

/** Days with one-way drive times that obey no geometry, and now and then a job with no pin. */
function randomDays(minLength, maxLength) {
  const visit = fc.record({
    opens: fc.integer({ min: 16, max: 32 }),
    length: fc.constantFrom(1, 2, 4, 8, 14),
    km: fc.option(fc.nat(30), { freq: 8 }),
    drives: fc.array(fc.nat(2400), { minLength: maxLength + 1, maxLength: maxLength + 1 }),
  });
  return fc.array(visit, { minLength, maxLength, size: 'max' }).map((visits) => {
    const jobs = visits.map(({ opens, length, km, drives }, index) =>
      job(index + 1, km, `${toTime(opens * 30)}-${toTime((opens + length) * 30)}`, { drives }),
    );
    return day(jobs, { driveSeconds: (from, to) => to.drives[from?.id ?? 0] });
  });
}

describe('bestOrder', () => {
  it('removes a zigzag and says what that saves', () => {
    expect(bestOrder(day([job('far', 20), job('near', 5), job('middle', 10)]))).toEqual({
      jobIds: ['near', 'middle', 'far'],
      savedSeconds: 20 * 60,
      savedLateMinutes: 0,
    });
  });

  it('proposes nothing when the order is already best, or there is nothing to move', () => {
    for (const jobs of [[], [job('a', 5)], [job('a', 5), job('b', 10)]]) {
      expect(bestOrder(day(jobs))).toBeNull();
    }
  });

  it('drives further to keep a window', () => {
    expect(bestOrder(day([job('near', 5), job('far', 20, '09:00-09:30')]))).toEqual({
      jobIds: ['far', 'near'],
      savedSeconds: -15 * 60,
      savedLateMinutes: 35,
    });
  });

  it('leaves started and finished jobs where they are', () => {
    const jobs = [
      job('done', 1, undefined, finished(60, 15)),
      job('near', 2),
      job('driving', 30, undefined, { status: 'en_route' }),
      job('far', 25),
    ];
    expect(bestOrder(day(jobs)).jobIds).toEqual(['done', 'far', 'driving', 'near']);
  });

  it('finds no short cut through a job with no pin', () => {
    expect(bestOrder(day([job('a', 1), job('b', 60), job('typed', null)]))).toBeNull();
  });

  it.each([
    [2, 6, 80],
    [7, 8, 4],
  ])(
    'matches brute force for %i to %i jobs',
    (fewest, most, numRuns) => {
      const property = fc.property(randomDays(fewest, most), (input) => {
        const present = score(input, input.jobs);
        let best = present;
        for (const jobs of permutations(input.jobs)) {
          const candidate = score(input, jobs);
          if (isBetter(candidate, best)) best = candidate;
        }
        const proposal = bestOrder(input);
        const worthIt = best.late < present.late || best.drive <= present.drive - 60;
        if (!worthIt) return void expect(proposal).toBeNull();
        expect(score(input, inOrder(input.jobs, proposal.jobIds))).toEqual(best);
        expect(proposal.savedSeconds).toBe(present.drive - best.drive);
      });
      fc.assert(property, { seed: 5, numRuns });
    },
    60_000,
  );

  it('keeps every job and improves on a long day', () => {
    const property = fc.property(randomDays(9, 60), (input) => {
      const jobs = inOrder(input.jobs, bestOrder(input).jobIds);
      expect(new Set(jobs)).toEqual(new Set(input.jobs));
      expect(isBetter(score(input, jobs), score(input, input.jobs))).toBe(true);
    });
    fc.assert(property, { seed: 6, numRuns: 10 });
  }, 60_000);

  it('sorts 25 shuffled stops along one road', () => {
    const jobs = Array.from({ length: 25 }, (_, i) => job(i, ((i * 7) % 25) + 1, '00:00-23:59'));
    const { jobIds } = bestOrder(day(jobs, { nowMinute: 0 }));
    expect(inOrder(jobs, jobIds).map(({ km }) => km)).toEqual(jobs.map((_, i) => i + 1));
  });
});
