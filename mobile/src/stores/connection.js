import { create } from 'zustand';

/** `offline` is true while the phone has no network, or the server is slow or out of reach. */
export const useConnection = create(() => ({
  hasNetwork: true,
  serverAnswers: true,
  offline: false,
}));

export function reportConnection(change) {
  useConnection.setState((before) => {
    const { hasNetwork, serverAnswers } = { ...before, ...change };
    if (hasNetwork === before.hasNetwork && serverAnswers === before.serverAnswers) return before;
    return { hasNetwork, serverAnswers, offline: !hasNetwork || !serverAnswers };
  });
}
