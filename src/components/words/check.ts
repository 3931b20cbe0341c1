import type { Check } from '../../core/check';
import { present } from '../../core/lists';
import { countryOf } from '../../core/tables/countries';
import { isDamaged, isOld, OLD_FROM_YEARS } from '../../core/verdict/marks';
import { assessCheck } from '../../core/verdict/vehicle';
import { presentHeadline } from './headline';
import { linesUsed } from './lines';
import { tireList } from './names';
import { flagText } from './notes';
import { presentStatus } from './status';
import { presentTire } from './tire';
import { capitalized, dotted, type Words } from './words';

/** What a result leads with. */
export function presentAnswer(words: Words, check: Check) {
  const { t } = words;
  const assessment = assessCheck(check);
  const damaged = tireList(words, assessment.tires.filter(isDamaged));
  const old = capitalized(tireList(words, assessment.tires.filter(isOld)));
  return {
    check,
    assessment,
    status: presentStatus(words, assessment.tires),
    headline: presentHeadline(words, assessment, check),
    circumstances: dotted(
      words.date(check.date),
      check.odometer !== null && words.distance(check.odometer, check.distanceUnit),
      countryOf(check.country).name,
      check.winter && t('vehicle.winter'),
    ),
    warnings: present<{ title: string; text: string }>([
      damaged && { title: t('damage.title'), text: t('damage.banner', { tires: damaged }) },
      old && {
        title: t('age.title'),
        text: t('age.banner', { tires: old, years: OLD_FROM_YEARS }),
      },
    ]),
  };
}

/** Every word of a result at once, for the report. The screen calls the same presenters in parts. */
export function presentCheck(words: Words, check: Check) {
  const answer = presentAnswer(words, check);
  const { tires, flags } = answer.assessment;
  return {
    ...answer,
    tires: tires.map((tire) => presentTire(words, tire, check)),
    flags: flags.map((flag) => flagText(words, flag, check.vehicleType)),
    lines: linesUsed(words, check),
  };
}

export type AnswerView = ReturnType<typeof presentAnswer>;
export type CheckView = ReturnType<typeof presentCheck>;
