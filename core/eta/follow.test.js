import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { adoptRoute, follow, headingOf, shouldRoute, startFollowing } from './follow.js';

const DEGREES_A_METRE = 1 / 111_195;
const place = (east, north) => ({ lat: north * DEGREES_A_METRE, lng: east * DEGREES_A_METRE });
const fixAt = (second, east, north) => ({
  ...place(east, north),
  accuracyM: 10,
  at: second * 1000,
});

function routeThrough(corners, seconds) {
  const points = corners.map((corner) => Object.values(place(...corner)));
  return { points, seconds };
}
const northFor = (metres, seconds) =>
  routeThrough(
    [
      [0, 0],
      [0, metres],
    ],
    seconds,
  );

/** The answer to each fix in turn. */
function drive(route, fixes) {
  let state = startFollowing(route, 0);
  return fixes.map((fix) => {
    const answer = follow(state, fix);
    state = answer.state;
    return answer;
  });
}
const etas = (answers) => answers.map((answer) => answer.etaSeconds);

/** A fix every ten seconds from `first` to `last`, at the place that `where` gives for the second. */
function everyPing(first, last, where) {
  const seconds = Array.from({ length: (last - first) / 10 + 1 }, (_, n) => first + n * 10);
  return seconds.map((second) => fixAt(second, ...where(second)));
}

describe('follow', () => {
  it('moves the ETA with every ping', () => {
    const answers = drive(
      northFor(6000, 600),
      everyPing(0, 30, (second) => [0, second * 10]),
    );
    expect(etas(answers)).toEqual([600, 590, 580, 570]);
  });

  it('uses the time of each stretch, not the average speed', () => {
    const route = {
      ...routeThrough(
        [
          [0, 0],
          [0, 300],
          [0, 600],
        ],
        110,
      ),
      secondsLeft: [110, 100, 0],
    };
    expect(etas(drive(route, [fixAt(0, 0, 0), fixAt(10, 0, 300), fixAt(60, 0, 450)]))).toEqual([
      110, 100, 50,
    ]);
  });

  it('holds while the van is parked, however its fixes wander, and is not slower for it afterwards', () => {
    const wander = (second) => [8 * Math.sin(second), 1000 + 9 * Math.cos(second * 1.7)];
    const answers = drive(northFor(6000, 600), [
      ...everyPing(0, 100, (second) => [0, second * 10]),
      ...everyPing(110, 1900, wander),
      ...everyPing(1910, 2100, (second) => [0, (second - 1800) * 10]),
    ]);
    expect(new Set(etas(answers).slice(10, 191))).toEqual(new Set([500]));
    expect(answers.at(-1).etaSeconds).toBe(300);
  });

  it('holds off the route, and carries on when the van rejoins it', () => {
    const fixes = [
      fixAt(0, 0, 0),
      fixAt(10, 0, 100),
      fixAt(30, 150, 200),
      fixAt(50, 150, 400),
      fixAt(70, 0, 500),
    ];
    const answers = drive(northFor(6000, 600), fixes);
    expect(answers.map((answer) => answer.offRoute)).toEqual([false, false, true, true, false]);
    expect(etas(answers)).toEqual([600, 590, 590, 590, 550]);
  });

  it('counts driving the wrong way along the route as leaving it', () => {
    const answers = drive(
      northFor(6000, 600),
      everyPing(0, 120, (second) => [0, 1000 - Math.abs(100 - second) * 10]),
    );
    expect(answers.at(-1)).toMatchObject({ offRoute: true, etaSeconds: 500 });
    expect(headingOf(answers.at(-1).state)).toBe(180);
  });

  it('does not jump ahead where the route doubles back, even when fixes are nearer the far side', () => {
    const outAndBack = routeThrough(
      [
        [0, 0],
        [0, 2000],
        [15, 2000],
        [15, 0],
      ],
      400,
    );
    const fixes = everyPing(0, 400, (second) =>
      second <= 200 ? [12, second * 10] : [3, 4000 - second * 10],
    );
    drive(outAndBack, fixes).forEach(({ etaSeconds, offRoute }, n) => {
      expect(offRoute).toBe(false);
      expect(Math.abs(etaSeconds - (400 - n * 10))).toBeLessThanOrEqual(3);
    });
  });

  it('does not leap to a far part of the route that passes near, after a long halt', () => {
    const loop = routeThrough(
      [
        [0, 0],
        [0, 3000],
        [150, 3000],
        [150, 0],
      ],
      600,
    );
    const last = drive(loop, [fixAt(0, 0, 0), fixAt(10, 0, 100), fixAt(900, 140, 100)]).at(-1);
    expect(last).toMatchObject({ offRoute: true, etaSeconds: 590 });
  });

  it('catches up after minutes without signal', () => {
    const last = drive(northFor(6000, 600), [fixAt(0, 0, 0), fixAt(360, 0, 3600)]).at(-1);
    expect(last).toMatchObject({ offRoute: false, etaSeconds: 240 });
  });

  it('follows a route across the date line, and one of no length', () => {
    const across = {
      points: [
        [0, 179.999],
        [0, -179.999],
      ],
      seconds: 20,
    };
    expect(drive(across, [{ lat: 0, lng: 180, at: 10_000 }])[0].etaSeconds).toBe(10);
    expect(drive({ points: [[0, 0]], seconds: 0 }, [fixAt(0, 0, 0)])[0].etaSeconds).toBe(0);
  });

  it('never rises in stop-and-go driving with noisy fixes, and keeps a state that is plain JSON', () => {
    const noise = fc.integer({ min: -12, max: 12 });
    const pings = fc.array(fc.tuple(noise, noise), { minLength: 60, maxLength: 60 });
    const stopAndGo = (n) => Math.floor(n / 4) * 400 + [0, 130, 270, 400][n % 4];
    const property = fc.property(pings, (offsets) => {
      const fixes = offsets.map(([east, north], n) => fixAt(n * 10, east, stopAndGo(n) + north));
      const answers = drive(northFor(6000, 600), fixes);
      expect(etas(answers)).toEqual(etas(answers).sort((a, b) => b - a));
      const { state } = answers.at(-2);
      expect(follow(JSON.parse(JSON.stringify(state)), fixes.at(-1))).toEqual(answers.at(-1));
    });
    fc.assert(property, { seed: 3, numRuns: 50 });
  });
});

describe('pace', () => {
  /** The real minutes left when the ETA first reaches ten, on a route that is predicted at 2,400 s. */
  function minutesOfNotice(realSeconds) {
    const fixes = everyPing(0, realSeconds, (second) => [0, (24_000 * second) / realSeconds]);
    const fired = drive(northFor(24_000, 2400), fixes).findIndex(
      ({ etaSeconds }) => etaSeconds <= 600,
    );
    return (realSeconds - fired * 10) / 60;
  }

  it.each([1200, 1700, 2400, 3600])(
    'field case 17: a steady van that takes %i s gets its ten-minute reminder on time',
    (realSeconds) => {
      expect(minutesOfNotice(realSeconds)).toBeGreaterThanOrEqual(9);
      expect(minutesOfNotice(realSeconds)).toBeLessThanOrEqual(11);
    },
  );

  it('takes no pace from one queue', () => {
    const crawlThenDrive = (second) => [0, second <= 120 ? second * 3 : 360 + (second - 120) * 10];
    const answers = drive(northFor(24_000, 2400), everyPing(0, 300, crawlThenDrive));
    expect(answers[12].etaSeconds).toBe(2400 - 36);
    expect(answers.at(-1).etaSeconds).toBe(2400 - 216);
  });

  it('does not carry a clear run through town on to the motorway, past the limit', () => {
    const route = {
      ...routeThrough(
        [
          [0, 0],
          [0, 12_000],
          [0, 42_000],
        ],
        2800,
      ),
      secondsLeft: [2800, 1000, 0],
      clearSecondsLeft: [1900, 1000, 0],
    };
    const answers = drive(
      route,
      everyPing(0, 900, (second) => [0, (12_000 * second) / 900]),
    );
    expect(answers.at(-1).etaSeconds).toBe(1000);
  });

  it('keeps the pace across a new route', () => {
    const { state } = drive(
      northFor(24_000, 2400),
      everyPing(0, 600, (second) => [0, second * 20]),
    ).at(-1);
    const detour = routeThrough(
      [
        [200, 12_000],
        [200, 22_000],
      ],
      1000,
    );
    expect(adoptRoute(state, detour, fixAt(610, 200, 12_000)).etaSeconds).toBeLessThan(550);
    expect(adoptRoute(null, detour, fixAt(610, 200, 12_000)).etaSeconds).toBe(1000);
  });
});

describe('shouldRoute', () => {
  const [onRoute, offRoute] = drive(northFor(6000, 600), [fixAt(0, 0, 0), fixAt(10, 200, 0)]);
  const lastCall = fixAt(0, 0, 0);

  it('routes the first fix, and never while the van keeps to the route', () => {
    expect(shouldRoute(null, null, lastCall)).toBe(true);
    expect(shouldRoute(onRoute.state, lastCall, fixAt(500, 0, 5000))).toBe(false);
  });

  it.each([
    ['has left the route', offRoute.state],
    ['has no route yet', null],
  ])('waits for 60 s or 500 m when the van %s', (_, state) => {
    expect(shouldRoute(state, lastCall, fixAt(59, 499, 0))).toBe(false);
    expect(shouldRoute(state, lastCall, fixAt(60, 200, 0))).toBe(true);
    expect(shouldRoute(state, lastCall, fixAt(30, 501, 0))).toBe(true);
  });
});
