import dayjs, { extend } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

import { plainText } from './plain-text';

extend(isoWeek);

export interface TireAge {
  week: number;
  year: number;
  ageYears: number;
  ageMonths: number;
}

type DotResult =
  | { status: 'empty' }
  | { status: 'read'; code: string }
  | { status: 'refused'; cause: 'not-digits' | 'three-digits' | 'length' | 'week' | 'future' };

function manufacture(code: string) {
  const week = Number(code.slice(0, 2));
  const year = 2000 + Number(code.slice(2));
  // 4 January is always in ISO week 1. 1 January may belong to the year before.
  const monday = dayjs(new Date(year, 0, 4))
    .isoWeek(week)
    .startOf('isoWeek');
  return { week, year, monday };
}

/** Reads the last four digits of a DOT code. `today` is YYYY-MM-DD. */
export function readDotCode(typed: string, today: string): DotResult {
  const code = plainText(typed);
  if (code === '') return { status: 'empty' };
  if (code === null || /\D/.test(code)) return { status: 'refused', cause: 'not-digits' };
  if (code.length === 3) return { status: 'refused', cause: 'three-digits' };
  if (code.length !== 4) return { status: 'refused', cause: 'length' };
  const { week, monday } = manufacture(code);
  if (week < 1 || week > 53) return { status: 'refused', cause: 'week' };
  if (monday.isAfter(today)) return { status: 'refused', cause: 'future' };
  return { status: 'read', code };
}

export function ageOn(code: string, date: string): TireAge {
  const { week, year, monday } = manufacture(code);
  const months = dayjs(date).diff(monday, 'month');
  return { week, year, ageYears: Math.floor(months / 12), ageMonths: months % 12 };
}
