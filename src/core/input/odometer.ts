import { plainText } from './plain-text';

export const MAX_ODOMETER = 9_999_999;

type OdometerResult =
  | { status: 'read'; value: number | null }
  | { status: 'refused'; cause: 'negative' | 'not-digits' | 'not-whole' | 'too-high' };

const SEPARATORS = /[,.' ٬،]/g;
/** Groups of three, or the Indian 1,23,456, with one kind of separator throughout. */
const WHOLE_NUMBER = /^(?:\d+|\d{1,3}(\D)(?:\d{2,3}\1)*\d{3})$/;

/** Reads a typed odometer. An empty field is no odometer, and not an error. */
export function readOdometer(typed: string): OdometerResult {
  const text = plainText(typed);
  if (text === null) return { status: 'refused', cause: 'not-digits' };
  if (text === '') return { status: 'read', value: null };
  if (text.startsWith('-')) return { status: 'refused', cause: 'negative' };
  const digits = text.replace(SEPARATORS, '');
  if (!/^\d+$/.test(digits)) return { status: 'refused', cause: 'not-digits' };
  if (!WHOLE_NUMBER.test(text)) return { status: 'refused', cause: 'not-whole' };
  const value = Number(digits);
  return value > MAX_ODOMETER
    ? { status: 'refused', cause: 'too-high' }
    : { status: 'read', value };
}
