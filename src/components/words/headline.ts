import { readingsOf } from '../../core/check';
import { isMoreWorn } from '../../core/verdict/compare';
import type { Basis } from '../../core/verdict/lines';
import type { Assessment, MeasuredTire } from '../../core/verdict/vehicle';
import { adviceText, gaugeAnswer, lineCaveat, marginText } from './advice';
import { lineNames, minimumNoun } from './lines';
import { tireList, tireName } from './names';
import { sentences, type Words } from './words';

function allGood(words: Words, first: MeasuredTire, others: MeasuredTire[]): string {
  const margin = marginText(words, first.advice);
  if (!margin) return words.t('headline.good');
  const standsOut = isMoreWorn(
    readingsOf(first.tire),
    others.flatMap(({ tire }) => readingsOf(tire)),
  );
  return standsOut
    ? words.t('headline.margin', { tire: tireName(words, first.position), margin })
    : words.t('headline.sharedMargin', { margin });
}

/** What to do, without repeating what the lead has said. */
function nextStep(words: Words, { advice }: MeasuredTire, basis: Basis): string {
  const { t } = words;
  const answer = gaugeAnswer(words, advice, basis);
  switch (advice.code) {
    case 'worn-to-bars':
      return t('advice.replace');
    case 'replace-either-way':
      return t('headline.eitherWay');
    case 'cannot-tell':
      return answer ?? t('headline.settleBelow');
    case 'maybe-plan':
      return (
        answer ??
        sentences(
          t('headline.aboveMinimum', { minimum: minimumNoun(words, basis) }),
          t('headline.settleBelow'),
        )
      );
    default:
      return adviceText(words, advice, basis);
  }
}

/** Names the tire behind a Check again, when that is not the most worn one. */
function doubtedTire(words: Words, { verdict, byWear }: Assessment, basis: Basis) {
  const tire = byWear.find((each) => each.verdict === verdict);
  const doubt = tire?.grooves.find((groove) => groove.doubt)?.doubt;
  if (verdict !== 'check-again' || !tire || !doubt || tire === byWear[0]) return null;
  const lines = lineNames(words, basis)[doubt.crosses];
  return words.t('headline.doubted', { tire: tireList(words, [tire]), lines });
}

/** The answer, starting with the most worn tire. */
export function presentHeadline(words: Words, assessment: Assessment, basis: Basis) {
  const { t } = words;
  const [first, ...others] = assessment.byWear;
  if (!first) return { lead: t('headline.none'), rest: '' };
  const { code } = first.advice;
  if (code === 'good') return { lead: allGood(words, first, others), rest: '' };
  const alike = others.filter(({ advice }) => advice.code === code);
  return {
    lead: t(`headline.${code}`, {
      tire: tireName(words, first.position),
      minimum: minimumNoun(words, basis),
    }),
    rest: sentences(
      nextStep(words, first, basis),
      alike.length > 0 && t('headline.same', { tires: tireList(words, alike) }),
      doubtedTire(words, assessment, basis),
      lineCaveat(words, first.advice, basis),
    ),
  };
}
