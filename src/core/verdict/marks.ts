import type { TireAge } from '../input/dot-code';
import { present } from '../lists';
import { AGE_ADVICE } from '../tables/guidance';
import { GROOVES } from '../vehicle';
import type { TireStatus } from './tire';

export const OLD_FROM_YEARS = 10;

/** What must stand beside a verdict so that it does not claim too much. */
export type Mark =
  { kind: 'tires' | 'grooves'; measured: number; total: number } | { kind: 'inspection' | 'age' };

export const isDamaged = (tire: TireStatus) => tire.damage.length > 0;
export const isOld = ({ age }: TireStatus) => age !== null && age.ageYears >= OLD_FROM_YEARS;

export const ageAdviceFor = (age: TireAge) =>
  AGE_ADVICE.filter(({ years }) => age.ageYears >= years).pop();

/** The marks for one tire, or for all the tires of a check. */
export function marksOf(tires: readonly TireStatus[]): Mark[] {
  const checked = tires.filter((tire) => tire.groovesMeasured > 0).length;
  const grooves = tires.reduce((sum, tire) => sum + tire.groovesMeasured, 0);
  const someTires = checked > 0 && checked < tires.length;
  const someGrooves = grooves < checked * GROOVES.length;
  return present<Mark>([
    someTires && { kind: 'tires', measured: checked, total: tires.length },
    someGrooves && { kind: 'grooves', measured: grooves, total: tires.length * GROOVES.length },
    tires.some(isDamaged) && { kind: 'inspection' },
    tires.some(isOld) && { kind: 'age' },
  ]);
}
