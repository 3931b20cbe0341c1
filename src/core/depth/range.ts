import { fromMm, type Nm } from './units';

/** The depths that a groove may have. The low end always belongs to the range. */
export interface Range {
  lowNm: Nm;
  /** Infinity when there is no upper bound. */
  highNm: Nm;
  highIncluded: boolean;
}

export function around(valueNm: Nm, errorNm: Nm): Range {
  return { lowNm: Math.max(0, valueNm - errorNm), highNm: valueNm + errorNm, highIncluded: true };
}

export function band(lowMm: number, underMm: number | null): Range {
  return { lowNm: fromMm(lowMm), highNm: fromMm(underMm ?? Infinity), highIncluded: false };
}

export const ANY_DEPTH = band(0, null);

export function deepestNm(range: Range): Nm {
  return range.highIncluded ? range.highNm : range.highNm - 1;
}

/** Whether `a` lies under `b` and they share no depth. */
export function isLower(a: Range, b: Range): boolean {
  return deepestNm(a) < b.lowNm;
}

const endsFirst = (a: Range, b: Range) => (deepestNm(a) < deepestNm(b) ? a : b);

/** The depths that two overlapping ranges share. */
export function intersect(a: Range, b: Range): Range {
  return { ...endsFirst(a, b), lowNm: Math.max(a.lowNm, b.lowNm) };
}

/** Where the shallower of two grooves may lie. */
export function minimum(a: Range, b: Range): Range {
  return { ...endsFirst(a, b), lowNm: Math.min(a.lowNm, b.lowNm) };
}
