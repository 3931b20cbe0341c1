import table from '../data/countries.json';
import type { DepthUnit } from '../depth/units';
import type { DistanceUnit } from '../vehicle';
import type { CoinId } from './coins';

export type Paper = 'a4' | 'letter';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  aliases: string[];
  depthUnit: DepthUnit;
  distanceUnit: DistanceUnit;
  paper: Paper;
  coins: CoinId[];
}

const ROWS = new Map(table.map((row) => [row.code, row as Partial<Country>]));

export const isCountryCode = (code: string) => ROWS.has(code);

/** A row of the table names only what differs from these defaults. */
export function countryOf(code: string): Country {
  return {
    code,
    name: code,
    aliases: [],
    depthUnit: 'mm',
    distanceUnit: 'km',
    paper: 'a4',
    coins: [],
    ...ROWS.get(code),
  };
}

const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\s.'’()-]/g, '')
    .toLowerCase();

/** The countries that match, best match first, and `firstCode` first among equals. */
export function searchCountries(query: string, firstCode: string | null): Country[] {
  const wanted = fold(query);
  const ranked = table.flatMap(({ code, name, aliases = [] }) => {
    const names = [name, ...aliases].map(fold);
    const rank = [
      [fold(code), ...names].includes(wanted),
      names.some((each) => each.startsWith(wanted)),
      names.some((each) => each.includes(wanted)),
    ].indexOf(true);
    return rank < 0 ? [] : [{ code, order: rank * 2 + Number(code !== firstCode) }];
  });
  return ranked.sort((a, b) => a.order - b.order).map(({ code }) => countryOf(code));
}
