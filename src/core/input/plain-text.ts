const DIGIT = /\p{Nd}/u;
/** What a number pad types. It is read on every key press, so it skips the Unicode passes. */
const ALREADY_PLAIN = /^[0-9.,]*$/;

/** Unicode lays out every script's digits from zero to nine, in runs that may adjoin. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0) as number;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

/**
 * Typed text with ASCII digits, single spaces and no invisible marks.
 * Null if it holds a raised, lowered or circled number: normalising would turn 3² into 32.
 */
export function plainText(text: string): string | null {
  if (ALREADY_PLAIN.test(text)) return text;
  const spelled = text.replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`);
  if (/\p{No}/u.test(spelled)) return null;
  return spelled
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, (digit) => String(digitValue(digit)))
    .replace(/[‐-―−]/g, '-')
    .replace(/[‘’′]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}
