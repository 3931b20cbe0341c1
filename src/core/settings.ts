import * as v from 'valibot';

import { DEPTH_UNITS } from './depth/units';
import { COIN_IDS } from './tables/coins';
import { countryOf, isCountryCode } from './tables/countries';
import { DISTANCE_UNITS } from './vehicle';

export const METHODS = ['coin', 'bar', 'gauge', 'photo'] as const;
export type Method = (typeof METHODS)[number];

// The country and the units change what a verdict says, so they are asked again, never guessed.
const SettingsSchema = v.object({
  country: v.pipe(v.string(), v.check(isCountryCode)),
  depthUnit: v.picklist(DEPTH_UNITS),
  distanceUnit: v.picklist(DISTANCE_UNITS),
  reminderOn: v.fallback(v.boolean(), false),
  lastMethod: v.fallback(v.picklist(METHODS), 'gauge'),
  lastCoin: v.fallback(v.nullable(v.picklist(COIN_IDS)), null),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

const StoredSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(1), settings: SettingsSchema }),
);

export function defaultSettings(country: string): Settings {
  const { depthUnit, distanceUnit } = countryOf(country);
  return v.parse(SettingsSchema, { country, depthUnit, distanceUnit });
}

export const encodeSettings = (settings: Settings) => JSON.stringify({ version: 1, settings });

/** Null when nothing usable is stored, which leads to first run. */
export function decodeSettings(stored: string | null): Settings | null {
  const result = v.safeParse(StoredSchema, stored);
  return result.success ? result.output.settings : null;
}

/** The coin to start from: the last one used, else the country's own. */
export const preferredCoin = ({ lastCoin, country }: Settings) =>
  lastCoin ?? countryOf(country).coins[0] ?? COIN_IDS[0];
