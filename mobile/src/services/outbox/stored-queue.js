import { createTurns } from '@/utils/turns';

const KEY = 'outbox';
// Phones update with writes still waiting: a new format must go on reading the earlier ones.
const VERSION = 1;

export const EMPTY_QUEUE = { waiting: [], refused: [] };

function parse(text, userId) {
  try {
    const { version, userId: owner, waiting, refused } = JSON.parse(text);
    return version === VERSION && owner === userId ? { waiting, refused } : EMPTY_QUEUE;
  } catch {
    return EMPTY_QUEUE;
  }
}

/** The outbox on disk. Each change starts from what is stored, since two browser tabs may share it. */
export function createStoredQueue(storage) {
  const inTurn = createTurns();
  return {
    update: (userId, change) =>
      inTurn(async () => {
        const before = parse(await storage.getItem(KEY), userId);
        const after = change(before);
        if (after !== before) {
          await storage.setItem(KEY, JSON.stringify({ version: VERSION, userId, ...after }));
        }
        return after;
      }),
    clear: () => inTurn(() => storage.removeItem(KEY)),
  };
}
