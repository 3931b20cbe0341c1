import { NM_PER, type DepthUnit, type Nm } from '../../core/depth/units';
import { hasValue, type Reading } from '../../core/reading/reading';
import type { LineDepths } from '../../core/verdict/lines';
import { shownDepth, shownLine, shownRange } from '../../core/verdict/shown';
import type { Words } from './words';

export const withUnit = ({ t, unit }: Words, amount: string) => t(`depth.${unit}`, { amount });

/** A line, or any other depth that stands beside no verdict. */
export function depthText(words: Words, depthNm: Nm, unit: DepthUnit = words.unit) {
  return withUnit({ ...words, unit }, words.number(shownLine(depthNm, unit)));
}

export function roughDepthText(words: Words, depthNm: Nm) {
  return withUnit(words, words.number(Math.round((depthNm / NM_PER[words.unit]) * 10) / 10));
}

function bandText(words: Words, reading: Reading, lines: LineDepths, form: 'long' | 'short') {
  const { t, unit } = words;
  const { lowNm, highNm } = shownRange(reading, lines);
  const amount = (endNm: Nm) =>
    words.number(
      [lines.legalNm, lines.recommendedNm].includes(endNm)
        ? shownLine(endNm, unit)
        : shownDepth(endNm, unit, 1, lines),
    );
  if (highNm === Infinity) return t(`depth.${form}.from`, { low: withUnit(words, amount(lowNm)) });
  const high = withUnit(words, amount(highNm));
  return lowNm === 0
    ? t(`depth.${form}.under`, { high })
    : t(`depth.${form}.between`, { low: amount(lowNm), high });
}

/** A reading in figures: `value` is its short form, and `estimate` adds the ± where it has one. */
export function readingTexts(words: Words, reading: Reading, lines: LineDepths) {
  const { t, unit } = words;
  if (reading.method === 'no-figure')
    return { value: t('depth.noFigure'), range: null, estimate: null };
  if (!hasValue(reading)) {
    const text = (form: 'long' | 'short') => bandText(words, reading, lines, form);
    return { value: text('short'), range: text('long'), estimate: null };
  }
  const isGauge = reading.method === 'gauge';
  const amount = (depthNm: Nm, fine: boolean) =>
    words.number(shownDepth(depthNm, unit, fine ? 2 : 1, lines));
  const end = (depthNm: Nm) => amount(depthNm, isGauge && unit === 'mm');
  const value = amount(reading.valueNm, isGauge);
  const { lowNm, highNm } = reading.range;
  return {
    value: withUnit(words, value),
    range: withUnit(words, t('depth.between', { low: end(lowNm), high: end(highNm) })),
    estimate: withUnit(words, t('depth.plusMinus', { value, error: end(reading.errorNm) })),
  };
}
