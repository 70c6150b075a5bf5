import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

const patient = {
  testTimeout: 60_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 15_000 } },
};

const project = (name, include, options) => ({ test: { name, include, ...patient, ...options } });

export default defineConfig({
  test: {
    // Tests mostly wait, so two cores get two workers rather than the default one.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
      project('core', ['core/**/*.test.js']),
      project('server', ['{server,test,bench,scripts}/**/*.test.js']),
      project('e2e', ['e2e/**/*.test.js'], { testTimeout: 180_000 }),
    ],
  },
});
