import { Children, startTransition, useEffect, useState, type ReactNode } from 'react';

/** What comes first fills the screen. The rest starts out of sight. */
const FIRST_BATCH = 2;

/** Draws its children just after the content above them has been painted, the first ones first. */
export function Staged({ children }: { children: ReactNode }) {
  const [shown, setShown] = useState(0);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setShown(shown === 0 ? FIRST_BATCH : Infinity)),
    );
    return () => cancelAnimationFrame(frame);
  }, [shown]);
  return Children.toArray(children).slice(0, shown);
}
