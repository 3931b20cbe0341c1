import { router } from 'expo-router';

import type { Uncounted } from '../../core/draft/progress';
import type { Vehicle } from '../../core/vehicle';
import { Notice } from '../../ui/notice';
import { LinkRow } from '../../ui/rows';
import { routes } from '../shell/routes';
import { slotName, tireName } from '../words/names';
import { useWords } from '../words/words-context';

/** Leads back to each field whose text the result had to leave out. */
export function UncountedNotice({
  vehicle,
  uncounted,
}: {
  vehicle: Vehicle;
  uncounted: Uncounted[];
}) {
  const words = useWords();
  const { t } = words;
  if (uncounted.length === 0) return null;
  return (
    <Notice title={t('result.uncountedTitle')} text={t('result.uncounted')}>
      {uncounted.map(({ position, field, text }) => {
        const slot = field !== 'dot' && { position, groove: field };
        const label = slot
          ? slotName(words, slot, vehicle.type)
          : t('result.dotField', { tire: tireName(words, position) });
        const href = slot
          ? routes.remeasure(vehicle.id, slot, 'gauge')
          : routes.extras(vehicle.id, position);
        return (
          <LinkRow key={label} label={label} detail={text} onPress={() => router.navigate(href)} />
        );
      })}
    </Notice>
  );
}
