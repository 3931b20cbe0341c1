import { fromMm, type Nm } from '../depth/units';
import { RECOMMENDED_LINES, type RecommendedLine } from '../tables/guidance';
import { allYearRuleOf, winterRuleOf, type LegalRule } from '../tables/legal-rules';
import type { VehicleType } from '../vehicle';

export interface LineDepths {
  legalNm: Nm;
  recommendedNm: Nm;
}

/** Both lines with the rows they came from. A saved check keeps its own copy. */
interface Lines extends LineDepths {
  rule: LegalRule;
  /** What holds outside winter, when `rule` is a winter row. */
  allYearRule: LegalRule | null;
  guidance: RecommendedLine;
}

interface Circumstances {
  country: string;
  vehicleType: VehicleType;
  winter: boolean;
  /** The local date, as YYYY-MM-DD. */
  date: string;
}

/** All that a verdict depends on, apart from the readings. */
export interface Basis extends Circumstances {
  lines: Lines;
}

function bindsAnyTire({ anyTire }: LegalRule, date: string): boolean {
  if (!anyTire) return false;
  const day = date.slice('YYYY-'.length);
  const [started, notEnded] = [day >= anyTire.from, day <= anyTire.to];
  const spansNewYear = anyTire.from > anyTire.to;
  return spansNewYear ? started || notEnded : started && notEnded;
}

export function basisFor(circumstances: Circumstances): Basis {
  const { country, vehicleType, winter, date } = circumstances;
  const allYearRule = allYearRuleOf(country, vehicleType);
  const winterRule = winterRuleOf(country, vehicleType);
  const rule = winterRule && (winter || bindsAnyTire(winterRule, date)) ? winterRule : allYearRule;
  const guidance = RECOMMENDED_LINES.find(
    (line) => (line.tires === 'winter') === winter && (line.countries?.includes(country) ?? true),
  ) as RecommendedLine;
  const lines = {
    legalNm: fromMm(rule.minMm),
    recommendedNm: fromMm(Math.max(guidance.mm, rule.minMm)),
    rule,
    allYearRule: rule === allYearRule ? null : allYearRule,
    guidance,
  };
  return { ...circumstances, lines };
}
