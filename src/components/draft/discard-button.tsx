import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '../shell/confirm';
import { routes } from '../shell/routes';
import { useApp } from '../state/app-context';

export function DiscardButton({
  vehicleId,
  ...look
}: {
  vehicleId: string;
  kind?: 'quiet' | 'small';
  grow?: number;
}) {
  const { t } = useTranslation();
  const { drafts } = useApp();
  return (
    <ConfirmButton
      {...look}
      label={t('common.discard')}
      title={t('draft.discardTitle')}
      text={t('draft.discardText')}
      onConfirm={async () => {
        await drafts.discard(vehicleId);
        router.dismissTo(routes.vehicle(vehicleId));
      }}
    />
  );
}
