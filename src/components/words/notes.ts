import { CONDITIONS, type Tire } from '../../core/check';
import type { TireAge } from '../../core/input/dot-code';
import type { Fact } from '../../core/tables/guidance';
import type { VehicleType } from '../../core/vehicle';
import type { Flag } from '../../core/verdict/flags';
import { ageAdviceFor } from '../../core/verdict/marks';
import type { WearNote } from '../../core/verdict/wear';
import { grooveName } from './names';
import { capitalized, sentences, type Words } from './words';

const degreeOf = ({ t }: Words, slight: boolean) => t(slight ? 'wear.slightlyMore' : 'wear.more');

function wearFinding(words: Words, { worn, slight }: WearNote, type: VehicleType): string {
  const { t } = words;
  const degree = degreeOf(words, slight);
  if (worn === 'edges') return t('wear.edges', { degree });
  if (worn === 'center')
    return t(type === 'car' ? 'wear.center' : 'wear.motorcycleCenter', { degree });
  return t('wear.edge', { groove: grooveName(words, worn, type), degree });
}

export const wearText = (words: Words, note: WearNote, type: VehicleType): string =>
  words.t('wear.note', {
    finding: wearFinding(words, note, type),
    cause: words.t(`wear.cause.${note.cause}`),
  });

export function flagText(words: Words, flag: Flag, type: VehicleType): string {
  const { t } = words;
  const [worn, other] = [capitalized(t(`position.${flag.worn}`)), t(`position.${flag.other}`)];
  const text = t('flags.flag', { worn, other, degree: degreeOf(words, flag.slight) });
  return sentences(text, type === 'motorcycle' && t('flags.motorcycle'));
}

/** Says nothing of a question that was not answered. */
export function conditionText(words: Words, condition: Tire['condition']): string | null {
  const { t } = words;
  const answered = (answer: boolean) =>
    CONDITIONS.filter((question) => condition[question] === answer).map((each) =>
      t(`damage.${each}`),
    );
  const [found, notFound] = [answered(true), answered(false)];
  if (found.length > 0) return t('damage.found', { findings: words.list(found) });
  if (notFound.length === CONDITIONS.length) return t('damage.none');
  return notFound.length > 0 ? t('damage.notFound', { findings: words.list(notFound) }) : null;
}

export const factText = ({ t }: Words, { fact, source }: Fact): string =>
  t('why.fact', { fact, source });

export function ageTexts(words: Words, age: TireAge) {
  const { t } = words;
  const span = sentences(
    age.ageYears > 0 && t('age.years', { count: age.ageYears }),
    age.ageMonths > 0 && t('age.months', { count: age.ageMonths }),
  );
  const advice = ageAdviceFor(age);
  return {
    made: t('age.made', { week: age.week, year: age.year, age: span || t('age.underMonth') }),
    advice: advice && factText(words, advice),
  };
}
