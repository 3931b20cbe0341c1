import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Failure } from '../../ui/notice';
import { useApp } from '../state/app-context';

/** Says so when the draft would not survive the app being closed. */
export function StorageWarning() {
  const { t } = useTranslation();
  const writeFailed = useStore(useApp().drafts.store, (state) => state.writeFailed);
  return writeFailed && <Failure text={t('draft.unprotected')} />;
}
