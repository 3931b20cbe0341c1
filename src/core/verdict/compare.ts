import { isLower, minimum } from '../depth/range';
import { fromMm } from '../depth/units';
import { hasValue, type Reading, type ValueReading } from '../reading/reading';

/** One step of a pencil gauge is 0.79 mm. */
const SLIGHT_NM = fromMm(1);

const shallowest = (readings: Reading[]) => readings.map(({ range }) => range).reduce(minimum);
const lowestValue = (readings: ValueReading[]) => Math.min(...readings.map((each) => each.valueNm));

/** Whether the shallowest groove of `a` is certainly under the shallowest of `b`. */
export function isMoreWorn(a: Reading[], b: Reading[]): boolean {
  return a.length > 0 && b.length > 0 && isLower(shallowest(a), shallowest(b));
}

/** A difference is only called slight when every reading has a value to show that it is. */
export function isSlight(worn: Reading[], other: Reading[]): boolean {
  if (!worn.every(hasValue) || !other.every(hasValue)) return false;
  return lowestValue(other) - lowestValue(worn) <= SLIGHT_NM;
}
