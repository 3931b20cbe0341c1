import { combineAnswers } from '../../core/reading/answers';
import { answersOf, hasValue } from '../../core/reading/reading';
import { adviceFor } from '../../core/verdict/advice';
import type { Basis } from '../../core/verdict/lines';
import { shownRange } from '../../core/verdict/shown';
import type { GrooveAssessment } from '../../core/verdict/tire';
import { adviceText, gaugeAnswer } from './advice';
import { readingTexts } from './depths';
import { lineNames } from './lines';
import { answerText, testName, verdictName } from './names';
import { sentences, type Words } from './words';

export function presentGroove(words: Words, { reading, verdict }: GrooveAssessment, basis: Basis) {
  const tests = answersOf(reading).map(({ test }) => testName(words, test));
  return {
    ...readingTexts(words, reading, basis.lines),
    verdict,
    verdictLabel: verdictName(words, verdict),
    method: hasValue(reading) ? words.t(`method.${reading.method}`) : tests.join(' + '),
    /** What the ruler draws. */
    span: reading.method === 'no-figure' ? null : shownRange(reading, basis.lines),
  };
}

export type GrooveView = ReturnType<typeof presentGroove>;

/** Which lines a reading met or crossed. */
function standingText(words: Words, { verdict, doubt }: GrooveAssessment, basis: Basis): string {
  const { t } = words;
  const names = lineNames(words, basis);
  if (doubt) return t('advice.crosses', { lines: names[doubt.crosses] });
  if (verdict === 'below') return t('why.under', { line: names.legal });
  return verdict === 'plan' ? t('why.between', names) : t('why.meets', { line: names.both });
}

/** From what was entered, through its range, to where that stands against the lines. */
export function reasoningText(words: Words, groove: GrooveAssessment, basis: Basis): string {
  const { t } = words;
  const { method, estimate, range } = presentGroove(words, groove, basis);
  const answers = answersOf(groove.reading);
  const entered = estimate
    ? [t('common.labelled', { label: method, value: estimate })]
    : answers.map((answer) => answerText(words, answer));
  return sentences(
    ...entered.map((text) => `${text}.`),
    combineAnswers(answers, basis.vehicleType).contradictory && t('why.contradiction'),
    range ? t('why.range', { range }) : t('why.noFigure'),
    (range ?? groove.doubt) && standingText(words, groove, basis),
  );
}

/** What to say at the wheel, when the verdict alone would not tell the driver what to do. */
export function grooveAdvice(words: Words, groove: GrooveAssessment, basis: Basis): string | null {
  const advice = adviceFor([groove.reading], basis);
  if (groove.reading.method === 'gauge') return gaugeAnswer(words, advice, basis);
  if (groove.verdict === 'good') return null;
  return sentences(
    groove.doubt && standingText(words, groove, basis),
    adviceText(words, advice, basis),
  );
}
