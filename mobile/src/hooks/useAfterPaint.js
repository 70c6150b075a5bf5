import { startTransition, useEffect, useState } from 'react';

/** Follows `value` a frame late. `useDeferredValue` would still render ahead of that frame. */
export function useAfterPaint(value, atFirst = value) {
  const [painted, setPainted] = useState(atFirst);
  useEffect(() => {
    if (value === painted) return undefined;
    let timer;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setPainted(value)));
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value, painted]);
  return painted;
}
