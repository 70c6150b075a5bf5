import { SECOND } from '#core/calendar-days.js';

const INTERVAL_MS = 15 * SECOND;

/** The one place that acts on stored deadlines: it calls each service's `sweep`, one at a time. */
export function createSweeper({ services, log }) {
  let running = Promise.resolve();
  let timer;

  async function sweepAll() {
    for (const [service, { sweep }] of Object.entries(services)) {
      await sweep?.().catch((err) => log.error({ err, service }, 'Sweep failed'));
    }
  }

  const sweep = () => (running = running.then(sweepAll));

  function start() {
    timer = setTimeout(() => sweep().then(() => timer?.refresh()), INTERVAL_MS).unref();
  }

  function stop() {
    clearTimeout(timer);
    timer = null;
    return running;
  }

  return { sweep, start, stop };
}
