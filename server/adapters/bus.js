import { EventEmitter } from 'node:events';

/** Tells listeners in this process. It is never interrupted, so it never resumes. */
export function createLocalBus() {
  const channels = new EventEmitter().setMaxListeners(0);
  return {
    isShared: false,
    publish(channel, message) {
      channels.emit(channel, message);
    },
    subscribe(channel, listener) {
      channels.on(channel, listener);
      return () => channels.off(channel, listener);
    },
    onResume() {},
    async close() {},
  };
}
