import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * `read(now)`, taken on each multiple of `everyMs` and whenever the app comes to the front.
 * The component renders again only when the reading changes. `read` must be stable.
 */
export function useClockReading(read, everyMs) {
  const [reading, setReading] = useState(() => read(Date.now()));

  useEffect(() => {
    let timer;
    const schedule = () => {
      timer = setTimeout(tick, everyMs - (Date.now() % everyMs));
    };
    function tick() {
      clearTimeout(timer);
      setReading(read(Date.now()));
      schedule();
    }
    timer = setTimeout(tick, 0);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearTimeout(timer);
      appState.remove();
    };
  }, [read, everyMs]);

  return reading;
}
