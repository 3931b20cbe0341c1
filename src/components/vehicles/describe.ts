import dayjs from 'dayjs';

import type { VehicleOverview } from '../../core/garage';
import { isCheckDue } from '../../core/reminder';
import { dotted, type Words } from '../words/words';

/** Such as "Car · winter tires · 3 Nov 2026 · check due". */
export function describeVehicle(
  words: Words,
  { type, winterTires, lastCheck }: VehicleOverview,
  now: Date,
) {
  const { t } = words;
  return dotted(
    t(`vehicle.type.${type}`),
    winterTires && t('vehicle.winter'),
    lastCheck &&
      (dayjs(now).isSame(lastCheck.date, 'day') ? t('vehicle.today') : words.date(lastCheck.date)),
    lastCheck && isCheckDue(lastCheck.takenAt, now) && t('vehicle.due'),
  );
}
