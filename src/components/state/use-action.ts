import { useRef, useState } from 'react';

/** Runs one asynchronous action at a time, so a double tap does it once. */
export function useAction() {
  const running = useRef(false);
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  function run(action: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setStatus('busy');
    action()
      .then(() => setStatus('idle'))
      .catch(() => setStatus('failed'))
      .finally(() => (running.current = false));
  }

  return { run, busy: status === 'busy', failed: status === 'failed' };
}
