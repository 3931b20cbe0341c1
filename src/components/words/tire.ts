import { present } from '../../core/lists';
import { GROOVES } from '../../core/vehicle';
import type { Basis } from '../../core/verdict/lines';
import type { TireAssessment } from '../../core/verdict/tire';
import { adviceText, remedyLabel } from './advice';
import { readingTexts } from './depths';
import { presentGroove } from './groove';
import { lineNames, minimumNoun } from './lines';
import { grooveName, tireName } from './names';
import { ageTexts, conditionText, wearText } from './notes';
import { presentStatus } from './status';
import { capitalized, sentences, type Words } from './words';

/** For Check again: which line is in doubt, and what could settle it. */
function presentDoubt(words: Words, { verdict, grooves, advice }: TireAssessment, basis: Basis) {
  const { t } = words;
  const doubted = grooves.find(({ doubt }) => doubt);
  if (verdict !== 'check-again' || !doubted?.doubt) return null;
  const { groove, doubt } = doubted;
  const decided = advice?.worst === advice?.best;
  const crossing = t('advice.grooveCrosses', {
    groove: grooveName(words, groove, basis.vehicleType),
    lines: lineNames(words, basis)[doubt.crosses],
  });
  const text = sentences(crossing, decided && t('advice.alreadyDecided'));
  const remedies = decided ? [] : doubt.remedies;
  const nextStep = remedies[0] && t('advice.nextStep', { remedy: remedyLabel(words, remedies[0]) });
  return { groove, text, remedies, nextStep };
}

/** The most worn groove's figure, if it has one. */
export function lowestDepthText(words: Words, { grooves: [worn] }: TireAssessment, basis: Basis) {
  const texts = worn && readingTexts(words, worn.reading, basis.lines);
  return texts?.range ? texts.value : null;
}

export function presentTire(words: Words, assessment: TireAssessment, basis: Basis) {
  const { t } = words;
  const { position, tire, advice, wear } = assessment;
  const grooves = GROOVES.map((groove) => {
    const measured = assessment.grooves.find((each) => each.groove === groove);
    const name = capitalized(grooveName(words, groove, basis.vehicleType));
    return { groove, name, view: measured ? presentGroove(words, measured, basis) : null };
  });
  const underFallback = basis.lines.rule.fallback && advice?.best === 'below';
  const age = assessment.age && ageTexts(words, assessment.age);
  return {
    assessment,
    position,
    name: tireName(words, position),
    status: presentStatus(words, [assessment]),
    grooves,
    advice: sentences(
      advice && adviceText(words, advice, basis),
      underFallback && t('advice.fallbackUnder', { minimum: minimumNoun(words, basis) }),
    ),
    doubt: presentDoubt(words, assessment, basis),
    notes: present<string>([
      ...wear.map((note) => wearText(words, note, basis.vehicleType)),
      conditionText(words, tire.condition),
      age?.advice,
      tire.restart && t('restart.note'),
    ]),
    made: age?.made,
  };
}

export type TireView = ReturnType<typeof presentTire>;
