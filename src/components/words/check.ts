import type { Check } from '../../core/check';
import { present } from '../../core/lists';
import { countryOf } from '../../core/tables/countries';
import { isDamaged, isOld, OLD_FROM_YEARS } from '../../core/verdict/marks';
import { assessCheck } from '../../core/verdict/vehicle';
import { presentHeadline } from './headline';
import { presentLines } from './lines';
import { tireList } from './names';
import { flagText } from './notes';
import { presentStatus } from './status';
import { presentTire } from './tire';
import { capitalized, dotted, type Words } from './words';

/** Every word of a result. The screen and the report both print this. */
export function presentCheck(words: Words, check: Check) {
  const { t } = words;
  const assessment = assessCheck(check);
  const damaged = tireList(words, assessment.tires.filter(isDamaged));
  const old = capitalized(tireList(words, assessment.tires.filter(isOld)));
  return {
    check,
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
    tires: assessment.tires.map((tire) => presentTire(words, tire, check)),
    flags: assessment.flags.map((flag) => flagText(words, flag, check.vehicleType)),
    lines: present(Object.values(presentLines(words, check))),
  };
}

export type CheckView = ReturnType<typeof presentCheck>;
