import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { entryAt } from '../../core/draft/draft';
import { withCopy } from '../../core/draft/edits';
import { measuredBefore, slotAfter } from '../../core/draft/progress';
import { readingAt } from '../../core/draft/to-check';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { routes } from '../shell/routes';
import { useJustChanged } from './use-just-changed';
import type { Measuring } from './use-measuring';

function nextLabel({ draft, vehicle, slot, single }: Measuring) {
  if (single) return 'common.done';
  const next = slotAfter(draft, vehicle, slot);
  if (!next) return 'picker.seeResult';
  return next.position === slot.position ? 'measure.next' : 'measure.nextTire';
}

interface Props extends Measuring {
  alwaysNext?: boolean;
  /** Makes Next give way to another main action. */
  nextKind?: 'small';
}

/** Next, once the groove holds something, and the two shortcuts. */
export function StepButtons({ alwaysNext, nextKind, ...measuring }: Props) {
  const { t } = useTranslation();
  const { draft, vehicle, slot, reading, advance } = measuring;
  const newTire = useJustChanged(slot.position);
  const last = measuredBefore(draft, vehicle, slot);
  const source = last && readingAt(draft, last, vehicle.type)?.method !== 'photo' ? last : null;
  const holdsSomething = reading !== null || entryAt(draft, slot).typed !== undefined;
  return (
    <>
      {(alwaysNext || holdsSomething) && (
        <Button kind={nextKind} label={t(nextLabel(measuring))} onPress={advance} />
      )}
      <Row>
        <Button
          kind="small"
          grow={1}
          label={t('measure.same')}
          spoken={t('measure.sameSpoken')}
          disabled={!source || reading !== null || newTire}
          onPress={() =>
            source && advance((current) => withCopy(current, source, slot, vehicle.type))
          }
        />
        <Button
          kind="small"
          grow={1}
          label={t('extras.title')}
          onPress={() => router.navigate(routes.extras(vehicle.id, slot.position))}
        />
      </Row>
    </>
  );
}
