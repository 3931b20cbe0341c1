import table from '../data/legal-rules.json';
import type { DepthUnit } from '../depth/units';
import { VEHICLE_TYPES, type VehicleType } from '../vehicle';
import type { Sourced } from './source';

export interface LegalRule extends Sourced {
  id: string;
  countries: string[];
  vehicleType: VehicleType | 'any';
  season: 'any' | 'winter';
  minMm: number;
  quotedIn?: DepthUnit;
  /** The days, as MM-DD with both ends included, on which a winter row binds every tire. */
  anyTire?: { from: string; to: string };
  scope: string;
  /** Wear-bar height, standing in where no law is stored. */
  fallback: boolean;
}

const LEGAL_RULES = table as LegalRule[];

const rulesFor = (type: VehicleType, season: LegalRule['season']) =>
  LEGAL_RULES.filter((rule) => rule.season === season && [type, 'any'].includes(rule.vehicleType));

export function winterRuleOf(country: string, type: VehicleType): LegalRule | undefined {
  return rulesFor(type, 'winter').find((rule) => rule.countries.includes(country));
}

export function allYearRuleOf(country: string, type: VehicleType): LegalRule {
  const rules = rulesFor(type, 'any');
  const own = rules.find((rule) => rule.countries.includes(country));
  return own ?? (rules.find((rule) => rule.fallback) as LegalRule);
}

/** Every row that can apply in a country, fallbacks included. */
export function rulesOfCountry(country: string): LegalRule[] {
  const rules = VEHICLE_TYPES.flatMap((type) =>
    [allYearRuleOf(country, type)].concat(winterRuleOf(country, type) ?? []),
  );
  return [...new Set(rules)];
}
