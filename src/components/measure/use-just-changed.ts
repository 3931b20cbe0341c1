import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** True for a moment after `subject` changes, while a tap could still be half of a double tap. */
export function useJustChanged(subject: string | number): boolean {
  const [settled, setSettled] = useState(subject);
  useEffect(() => {
    if (settled === subject) return;
    const timer = setTimeout(() => setSettled(subject), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [settled, subject]);
  return settled !== subject;
}
