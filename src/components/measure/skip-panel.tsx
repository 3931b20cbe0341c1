import { useTranslation } from 'react-i18next';

import type { Slot } from '../../core/draft/draft';
import { withEntry } from '../../core/draft/edits';
import { openSlots } from '../../core/draft/progress';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { ConfirmButton } from '../shell/confirm';
import { Feedback } from './feedback';
import type { Measuring } from './use-measuring';

export function SkipPanel(measuring: Measuring) {
  const { t } = useTranslation();
  return (
    <>
      {measuring.reading && <Feedback {...measuring} />}
      <Text>{t('skip.text')}</Text>
    </>
  );
}

export function SkipFooter({ draft, vehicle, slot, reading, single, advance }: Measuring) {
  const { t } = useTranslation();
  const skip = (slots: Slot[]) =>
    advance((current) =>
      slots.reduce((next, each) => withEntry(next, each, { skipped: true }), current),
    );
  if (reading) {
    return (
      <ConfirmButton
        label={t('skip.confirm')}
        title={t('skip.confirmTitle')}
        text={t('skip.confirmText')}
        onConfirm={() => skip([slot])}
      />
    );
  }
  const rest = openSlots(draft, vehicle).filter(({ position }) => position === slot.position);
  return (
    <>
      {!single && rest.length > 1 && (
        <Button kind="secondary" label={t('skip.tire')} onPress={() => skip(rest)} />
      )}
      <Button label={t('skip.groove')} onPress={() => skip([slot])} />
    </>
  );
}
