import { afterEach, expect, it, vi } from 'vitest';
import { createActor, tileBuilderPath } from './engine.js';

afterEach(() => vi.restoreAllMocks());

it('says what to do on a platform that the engine has no build for', () => {
  vi.spyOn(process, 'platform', 'get').mockReturnValue('win32');
  expect(tileBuilderPath).toThrow(/no build for win32.*WSL/);
  expect(() => createActor('tiles')).toThrow(/no build for win32.*WSL/);
});
