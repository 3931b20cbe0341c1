import { present } from './lists';
import type { Reading } from './reading/reading';
import type { DistanceUnit, Groove, Position } from './vehicle';
import type { Basis } from './verdict/lines';

export const CONDITIONS = ['cracks', 'bulge', 'cords', 'object'] as const;
export type Condition = (typeof CONDITIONS)[number];

/** Null for a groove that was skipped or never reached. */
export type Grooves = Record<Groove, Reading | null>;

export interface Tire {
  position: Position;
  grooves: Grooves;
  /** Null for a question that was not answered, which differs from no. */
  condition: Record<Condition, boolean | null>;
  dotCode: string | null;
  /** Replaced or moved since the check before, so its wear trend starts again here. */
  restart: boolean;
}

/** Holds all that its verdicts depend on, so nothing outside it can change them. */
export interface Check extends Basis {
  id: string;
  vehicleId: string;
  /** The moment of the last measurement, in ISO 8601. */
  takenAt: string;
  odometer: number | null;
  distanceUnit: DistanceUnit;
  tires: Tire[];
}

export const readingsOf = (tire: Tire): Reading[] => present(Object.values(tire.grooves));

export function photosOfCheck(check: Check): string[] {
  const readings = check.tires.flatMap(readingsOf);
  return present(readings.map((reading) => reading.method === 'photo' && reading.photoName));
}

/** Whether there is nothing to save: no reading, condition answer or DOT code. */
export function isEmptyCheck({ tires }: Check): boolean {
  const findings = tires.flatMap(({ grooves, condition, dotCode }) => [
    ...Object.values(grooves),
    ...Object.values(condition),
    dotCode,
  ]);
  return findings.every((finding) => finding === null);
}
