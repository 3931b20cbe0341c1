import { fromMm, NM_PER, NM_PER_INCH, type DepthUnit, type Nm } from '../depth/units';
import { plainText } from './plain-text';

type GaugeRefusal =
  | 'superscript'
  | 'negative'
  | 'no-number'
  | 'two-marks'
  | 'several'
  | 'fraction'
  | 'unit'
  | 'too-deep';

export type GaugeResult =
  | { status: 'empty' }
  | { status: 'refused'; cause: GaugeRefusal }
  | {
      status: 'read';
      depthNm: Nm;
      /** Deep enough to be a slipped decimal mark, such as 16 for 1.6. */
      confirm: boolean;
      /** Set when the text names its own unit. Inches count as 32nds. */
      writtenUnit: DepthUnit | null;
    };

const CONFIRM_FROM_NM = fromMm(10);
const DENOMINATORS = ['8', '16', '32', '64', '128'];
const MM_WORDS = ['mm', 'mm.', 'millimeter', 'millimeters', 'millimetre', 'millimetres'];
const INCH_WORDS = ['"', "''", '”', '“', 'in', 'in.', 'inch', 'inches', '-inch', 'of an inch'];

/** A whole number and a half, or a decimal. */
const AMOUNT = /^(?:(\d+)[ -]1\/2(?!\d)|(\d+\.?\d*|\.\d+))/;
/** "/32", "/32nds" or " 32nds". */
const DENOMINATOR = /^(?: ?\/ ?(\d+)(?:nds?|ths?)?| (\d+)(?:nds?|ths?))/;

const refuse = (cause: GaugeRefusal): GaugeResult => ({ status: 'refused', cause });

function accept(exactNm: number, writtenUnit: DepthUnit | null): GaugeResult {
  const depthNm = Math.round(exactNm);
  if (depthNm > NM_PER_INCH) return refuse('too-deep');
  return { status: 'read', depthNm, confirm: depthNm >= CONFIRM_FROM_NM, writtenUnit };
}

/** Reads what follows the amount: a denominator, a unit, both or nothing. */
function applyUnit(amount: number, rest: string, unit: DepthUnit): GaugeResult {
  const fraction = DENOMINATOR.exec(rest);
  const word = rest.replace(DENOMINATOR, '').trim();
  if (word.startsWith('.')) return refuse('two-marks');
  if (/^\W*\d/.test(word)) return refuse(/^\d+\/\d+/.test(word) ? 'fraction' : 'several');
  if (word === '/') return refuse('fraction');
  const inInches = INCH_WORDS.includes(word);
  if (fraction) {
    const denominator = String(fraction[1] ?? fraction[2]);
    if (!DENOMINATORS.includes(denominator) || (word && !inInches)) return refuse('fraction');
    return accept((amount * NM_PER_INCH) / Number(denominator), '32nds');
  }
  if (inInches) return accept(amount * NM_PER_INCH, '32nds');
  if (MM_WORDS.includes(word)) return accept(amount * NM_PER.mm, 'mm');
  return word ? refuse('unit') : accept(amount * NM_PER[unit], null);
}

/** Reads a typed depth. A unit written in the text wins over `unit`. */
export function readGauge(typed: string, unit: DepthUnit): GaugeResult {
  const plain = plainText(typed);
  if (plain === null) return refuse('superscript');
  if (plain === '') return { status: 'empty' };
  if (plain.startsWith('-')) return refuse('negative');
  const text = plain
    .toLowerCase()
    .replace(/[,٫،。、]/g, '.')
    .replace(/[⁄∕]/g, '/');
  const match = AMOUNT.exec(text);
  if (!match) return refuse('no-number');
  const [matched, beforeHalf, decimal] = match;
  const amount = beforeHalf ? Number(beforeHalf) + 0.5 : Number(decimal);
  return applyUnit(amount, text.slice(matched.length), unit);
}

const ENDINGS = ['1/2', '32nds', 'ths', ...DENOMINATORS, ...MM_WORDS, ...INCH_WORDS].flatMap(
  (word) => [...word].map((_, start) => word.slice(start)),
);

/** Whether more typing could make refused text readable, as with "4/" or "3.5 m". */
export function isHalfTyped(typed: string, unit: DepthUnit): boolean {
  return ENDINGS.some((ending) => readGauge(typed + ending, unit).status === 'read');
}

/** Typed text as the field shows it under a unit switch, so that it still means the same depth. */
export function textUnder(typed: { text: string; unit: DepthUnit }, switchUnit: DepthUnit): string {
  if (typed.unit === switchUnit) return typed.text;
  const result = readGauge(typed.text, typed.unit);
  const needsUnit = result.status === 'read' && !result.writtenUnit;
  return needsUnit ? typed.text + (typed.unit === 'mm' ? ' mm' : '/32') : typed.text;
}
