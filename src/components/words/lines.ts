import { fromMm, type DepthUnit, type Nm } from '../../core/depth/units';
import { present } from '../../core/lists';
import type { LegalRule } from '../../core/tables/legal-rules';
import type { Sourced } from '../../core/tables/source';
import type { Doubt } from '../../core/verdict/doubt';
import type { Basis } from '../../core/verdict/lines';
import { shownLine } from '../../core/verdict/shown';
import { depthText } from './depths';
import { sentences, type Words } from './words';

export interface LineView {
  label: string;
  depth: string;
  badges: string[];
  scope: string;
  source: string;
}

/** Which wording the lower line gets, so that advice claims no more than its row does. */
export function minimumKind({ lines: { rule }, vehicleType }: Basis) {
  if (rule.fallback) return vehicleType;
  return rule.season === 'winter' ? 'winter' : 'law';
}

export const minimumNoun = ({ t }: Words, basis: Basis) => t(`minimum.${minimumKind(basis)}.noun`);

/** Each line by name and depth, for a sentence. */
export function lineNames(words: Words, basis: Basis): Record<Doubt['crosses'], string> {
  const named = (line: string, depthNm: Nm) =>
    words.t('lines.withDepth', { line, depth: depthText(words, depthNm) });
  const legal = named(minimumNoun(words, basis), basis.lines.legalNm);
  const recommended = named(words.t('lines.recommendedNoun'), basis.lines.recommendedNm);
  return { legal, recommended, both: words.list([legal, recommended]) };
}

/** One label, where the lines coincide, or two. */
export function rulerLabels(words: Words, basis: Basis): string[] {
  const { t, unit } = words;
  const { legalNm, recommendedNm } = basis.lines;
  const short = (lineNm: Nm) => ({
    depth: unit === 'mm' ? words.number(shownLine(lineNm, unit)) : depthText(words, lineNm),
  });
  if (legalNm === recommendedNm) return [t('lines.sharedRuler', short(legalNm))];
  return [
    t(`minimum.${minimumKind(basis)}.ruler`, short(legalNm)),
    t('lines.recommendedRuler', short(recommendedNm)),
  ];
}

export const sourceText = (words: Words, { source, checkedDate }: Sourced) =>
  words.t('lines.source', { source, date: words.date(checkedDate) });

function quotedNote(words: Words, mm: number, quotedIn: DepthUnit = 'mm') {
  return (
    quotedIn !== words.unit &&
    words.t('lines.quoted', { depth: depthText(words, fromMm(mm), quotedIn) })
  );
}

export function presentRule(words: Words, rule: LegalRule, label: string): LineView {
  const { t } = words;
  return {
    label,
    depth: depthText(words, fromMm(rule.minMm)),
    badges: present([rule.fallback && t('lines.notLaw'), rule.secondary && t('lines.secondary')]),
    scope: sentences(quotedNote(words, rule.minMm, rule.quotedIn), rule.scope),
    source: sourceText(words, rule),
  };
}

export function presentLines(words: Words, basis: Basis) {
  const { t } = words;
  const { rule, allYearRule, guidance, recommendedNm } = basis.lines;
  const guidanceNm = fromMm(guidance.mm);
  const recommended: LineView = {
    label: t('lines.recommended'),
    depth: depthText(words, recommendedNm),
    badges: present([t('lines.guidance'), guidance.secondary && t('lines.secondary')]),
    scope: sentences(
      quotedNote(words, guidance.mm, guidance.quotedIn),
      t(`lines.scope.${guidance.tires}`),
      guidanceNm < recommendedNm && t('lines.raised', { depth: depthText(words, guidanceNm) }),
      basis.vehicleType === 'motorcycle' && t('lines.motorcycle'),
    ),
    source: sourceText(words, guidance),
  };
  return {
    legal: presentRule(words, rule, t(`minimum.${minimumKind(basis)}.label`)),
    allYear: allYearRule && presentRule(words, allYearRule, t('lines.allYear')),
    recommended,
  };
}

export const linesUsed = (words: Words, basis: Basis) =>
  present(Object.values(presentLines(words, basis)));
