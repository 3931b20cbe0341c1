import { useStore } from 'zustand';

import { REMINDER_DAYS } from '../../core/reminder';
import { Card } from '../../ui/layout';
import { Failure } from '../../ui/notice';
import { ToggleRow } from '../../ui/rows';
import { Caption } from '../../ui/text';
import { useApp, useSettings } from '../state/app-context';
import { useWords } from '../words/words-context';
import { PermissionNotice } from './permission-notice';

export function ReminderCard({ onToggle }: { onToggle: (on: boolean) => void }) {
  const { t, date } = useWords();
  const { reminderOn } = useSettings();
  const { status } = useStore(useApp().reminder.store);
  return (
    <Card>
      <ToggleRow
        label={t('reminder.toggle')}
        detail={t('reminder.detail', { days: REMINDER_DAYS })}
        value={reminderOn}
        onChange={onToggle}
      />
      {status === 'denied' && <PermissionNotice text={t('reminder.denied')} />}
      {status === 'failed' && <Failure text={t('reminder.failed')} />}
      {(status === 'noCheck' || status === 'overdue') && (
        <Caption>{t(`reminder.${status}`)}</Caption>
      )}
      {status instanceof Date && <Caption>{t('reminder.next', { date: date(status) })}</Caption>}
    </Card>
  );
}
