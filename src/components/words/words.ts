import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

import type { DepthUnit } from '../../core/depth/units';
import { present } from '../../core/lists';
import type { DistanceUnit } from '../../core/vehicle';

/** A look-up in i18next is slow next to drawing its text, and most strings take no values. */
function remembering(translate: TFunction): TFunction {
  const lookUp = translate as (key: string, values?: object) => string;
  const known: Record<string, string> = {};
  const t = (key: string, values?: object) =>
    values ? lookUp(key, values) : (known[key] ??= lookUp(key));
  return t as TFunction;
}

/** What presenters need to turn codes and numbers into text. */
export function createWords(translate: TFunction, languageTag: string, unit: DepthUnit) {
  const t = remembering(translate);
  const numbers = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const rates = new Intl.NumberFormat(languageTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 2,
  });
  const dates = new Intl.DateTimeFormat(languageTag, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return {
    t,
    unit,
    number: (value: number) => numbers.format(value),
    /** Always with a decimal, as in 1.0. */
    rate: (value: number) => rates.format(value),
    /** dayjs reads YYYY-MM-DD as a local day, where Date would read it as UTC. */
    date: (day: string | Date) => dates.format(dayjs(day).toDate()),
    distance: (value: number, distanceUnit: DistanceUnit) =>
      t('distance', { amount: numbers.format(value), unit: t(`units.${distanceUnit}`) }),
    list(items: readonly string[]): string {
      const [first, last = ''] = [items.slice(0, -1).join(', '), items[items.length - 1]];
      return first ? t('common.and', { first, last }) : last;
    },
  };
}

export type Words = ReturnType<typeof createWords>;

type Parts = (string | null | undefined | false)[];

export const capitalized = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
export const sentences = (...parts: Parts) => present(parts).join(' ');
export const dotted = (...parts: Parts) => present(parts).join(' · ');
/** For a screen reader, which pauses at a comma. */
export const spoken = (...parts: Parts) => present(parts).join(', ');
