import { coerce, mask, unknown, validate, type Struct } from 'superstruct';

/** A part that, if damaged, is replaced so that the rest can still be read. */
export const orElse = <T, S>(struct: Struct<T, S>, fallback: T) =>
  coerce(
    struct,
    unknown(),
    (value) => validate(value, struct, { coerce: true, mask: true })[1] ?? fallback,
  );

/** Null if nothing is stored, or if it is not JSON of this shape. */
export function decodeStored<T, S>(stored: string | null, struct: Struct<T, S>): T | null {
  try {
    return mask(JSON.parse(stored ?? 'null'), struct);
  } catch {
    return null;
  }
}
