import type { Check } from '../../core/check';
import type { Slot } from '../../core/draft/draft';
import type { Answer, Test } from '../../core/reading/answers';
import type { Groove, Position, VehicleType } from '../../core/vehicle';
import type { Verdict } from '../../core/verdict/groove';
import { capitalized, type Words } from './words';

export const verdictName = ({ t }: Words, verdict: Verdict | null) =>
  t(`verdict.${verdict ?? 'none'}`);

export const tireName = ({ t }: Words, position: Position) =>
  capitalized(t(`position.${position}`));

/** In lower case, for the middle of a sentence. */
export const tireList = (words: Words, tires: readonly { position: Position }[]) =>
  words.list(tires.map(({ position }) => words.t(`position.${position}`)));

export const grooveName = ({ t }: Words, groove: Groove, type: VehicleType) =>
  t(`groove.${type}.${groove}`);

export const slotName = (words: Words, { position, groove }: Slot, type: VehicleType) =>
  words.t('groove.title', {
    tire: tireName(words, position),
    groove: grooveName(words, groove, type),
  });

export const testName = ({ t }: Words, test: Test) =>
  test === 'bar' ? t('method.bar') : t(`coins.${test}.name`);

export function answerText(words: Words, { test, outcome }: Answer) {
  const { t } = words;
  const landmark = test === 'bar' ? '' : t(`coins.${test}.landmark`);
  return t('common.labelled', {
    label: testName(words, test),
    value: t(`outcome.${outcome}`, { landmark }),
  });
}

export const odometerText = (
  words: Words,
  { odometer, distanceUnit }: Pick<Check, 'odometer' | 'distanceUnit'>,
) => (odometer === null ? words.t('odometer.none') : words.distance(odometer, distanceUnit));
