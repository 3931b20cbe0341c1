import { worstVerdict } from '../../core/verdict/groove';
import { marksOf, OLD_FROM_YEARS } from '../../core/verdict/marks';
import type { TireStatus } from '../../core/verdict/tire';
import { verdictName } from './names';
import { spoken, type Words } from './words';

/** The verdict of one tire, or of several together, with the marks that have to go with it. */
export function presentStatus(words: Words, tires: readonly TireStatus[]) {
  const verdict = worstVerdict(tires);
  const label = verdictName(words, verdict);
  const marks = marksOf(tires).map((mark): { text: string; warning: boolean } =>
    'total' in mark
      ? { text: words.t(`mark.${mark.kind}`, mark), warning: false }
      : { text: words.t(`mark.${mark.kind}`, { years: OLD_FROM_YEARS }), warning: true },
  );
  return { verdict, label, marks, spoken: spoken(label, ...marks.map(({ text }) => text)) };
}

export type StatusView = ReturnType<typeof presentStatus>;
