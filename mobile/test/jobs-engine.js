import { randomUUID } from 'node:crypto';
import { createJobsEngine } from '@/services/jobs/engine';

const engines = [];

export function memoryStorage() {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** A phone's jobs engine, apart from the app's own. `request` stands between it and the server. */
export async function openEngine(owner, { storage = memoryStorage(), request = owner.api } = {}) {
  const engine = createJobsEngine({ storage, request, onConfirmed() {}, onSettled() {} });
  engines.push(engine);
  await engine.open(owner.userId);
  return engine;
}

export const newWrite = (kind, jobId, body) => ({
  id: randomUUID(),
  at: Date.now(),
  kind,
  jobId,
  body,
});

export const noSignal = () => Promise.reject(new Error('Network Error'));

afterEach(() => engines.splice(0).forEach((engine) => engine.outbox.close()));
