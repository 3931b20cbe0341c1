import { fromMm } from '../../core/depth/units';
import { isCoin } from '../../core/tables/coins';
import type { Advice } from '../../core/verdict/advice';
import type { Remedy } from '../../core/verdict/doubt';
import type { Basis } from '../../core/verdict/lines';
import { shownMargin } from '../../core/verdict/shown';
import { depthText, withUnit } from './depths';
import { minimumKind, minimumNoun } from './lines';
import { testName } from './names';
import { sentences, type Words } from './words';

/** Null where there is no figure, or it rounds down to nothing. */
export function marginText(words: Words, { marginNm }: Advice) {
  const margin = shownMargin(marginNm ?? 0, words.unit);
  return margin > 0 ? withUnit(words, words.number(margin)) : null;
}

/** The answer for a gauge value that sits on a line. */
export const gaugeAnswer = ({ t }: Words, { gaugeAt }: Advice, basis: Basis) =>
  gaugeAt && t(`minimum.${minimumKind(basis)}.${gaugeAt}`);

function zoneAdvice(words: Words, advice: Advice, basis: Basis): string {
  const { t } = words;
  const kind = minimumKind(basis);
  const margin = marginText(words, advice);
  if (margin) return t('advice.margin', { margin });
  if (advice.code === 'cannot-tell') return t(`minimum.${kind}.cannotTell`);
  return t(`advice.${advice.code}`, {
    minimum: minimumNoun(words, basis),
    above: t(`minimum.${kind}.above`),
  });
}

export function adviceText(words: Words, advice: Advice, basis: Basis): string {
  // On the recommended line, the gauge's answer says all that the zones would.
  const zones = advice.gaugeAt !== 'recommended' && zoneAdvice(words, advice, basis);
  return sentences(zones, gaugeAnswer(words, advice, basis));
}

/** The limits of a winter row or a fallback, for a tire that may be under it. */
export function lineCaveat(words: Words, advice: Advice, basis: Basis): string | null {
  const { rule, allYearRule } = basis.lines;
  if (advice.worst !== 'below') return null;
  if (allYearRule) {
    const depth = depthText(words, fromMm(allYearRule.minMm));
    return words.t('advice.winterRule', { scope: rule.scope, depth });
  }
  return rule.fallback ? words.t('advice.fallback') : null;
}

export function remedyLabel(words: Words, remedy: Remedy): string {
  if (!isCoin(remedy)) return words.t(`measure.remedy.${remedy}`);
  return words.t('measure.remedy.test', { test: testName(words, remedy) });
}
