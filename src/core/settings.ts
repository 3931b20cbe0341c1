import * as s from 'superstruct';

import { DEPTH_UNITS } from './depth/units';
import { decodeStored, orElse } from './stored';
import { COIN_IDS } from './tables/coins';
import { countryOf, isCountryCode } from './tables/countries';
import { DISTANCE_UNITS } from './vehicle';

export const METHODS = ['coin', 'bar', 'gauge', 'photo'] as const;
export type Method = (typeof METHODS)[number];

// The country and the units change what a verdict says, so they are asked again, never guessed.
const SettingsSchema = s.object({
  country: s.refine(s.string(), 'country', isCountryCode),
  depthUnit: s.enums(DEPTH_UNITS),
  distanceUnit: s.enums(DISTANCE_UNITS),
  reminderOn: orElse(s.boolean(), false),
  lastMethod: orElse(s.enums(METHODS), 'gauge'),
  lastCoin: orElse(s.nullable(s.enums(COIN_IDS)), null),
});
export type Settings = s.Infer<typeof SettingsSchema>;

const StoredSchema = s.object({ version: s.literal(1), settings: SettingsSchema });

export function defaultSettings(country: string): Settings {
  const { depthUnit, distanceUnit } = countryOf(country);
  return s.create({ country, depthUnit, distanceUnit }, SettingsSchema);
}

export const encodeSettings = (settings: Settings) => JSON.stringify({ version: 1, settings });

/** Null when nothing usable is stored, which leads to first run. */
export function decodeSettings(stored: string | null): Settings | null {
  return decodeStored(stored, StoredSchema)?.settings ?? null;
}

/** The coin to start from: the last one used, else the country's own. */
export const preferredCoin = ({ lastCoin, country }: Settings) =>
  lastCoin ?? countryOf(country).coins[0] ?? COIN_IDS[0];
