import type { Monitor } from '../../core/ports';

export type Report = (operation: string, error: unknown) => void;

/**
 * An error's message can quote a name, a reading or a photo's path. So the monitor gets a new
 * error that holds only the operation, the kind of error and where in the code it was thrown.
 */
export function createReport(monitor: Monitor | undefined): Report {
  return (operation, error) => {
    const scrubbed = new Error(`${operation} failed`);
    if (error instanceof Error) {
      const frames = error.stack?.replace(error.message, '').match(/^\s+at .*$/gm) ?? [];
      scrubbed.name = error.name;
      scrubbed.stack = [String(scrubbed), ...frames].join('\n');
    }
    try {
      monitor?.report(scrubbed);
    } catch {
      // A broken monitor must not turn one failure into another.
    }
  };
}
