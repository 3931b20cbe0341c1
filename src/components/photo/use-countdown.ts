import { useEffect, useEffectEvent, useState } from 'react';

/** Counts whole seconds down and then calls `onZero`. Unmounting cancels it. */
export function useCountdown(onZero: () => void) {
  const [left, setLeft] = useState<number | null>(null);
  const finish = useEffectEvent(onZero);
  useEffect(() => {
    if (left === null) return;
    const timer = setTimeout(() => {
      setLeft(left > 1 ? left - 1 : null);
      if (left === 1) finish();
    }, 1000);
    return () => clearTimeout(timer);
  }, [left]);
  return { left, start: (seconds: number) => setLeft(seconds), cancel: () => setLeft(null) };
}
