import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '../shell/confirm';
import { routes } from '../shell/routes';
import { useApp } from '../state/app-context';

export function DeleteVehicle({ id }: { id: string }) {
  const { t } = useTranslation();
  const { writes } = useApp();
  return (
    <ConfirmButton
      label={t('vehicleForm.delete')}
      title={t('vehicleForm.deleteTitle')}
      text={t('vehicleForm.deleteText')}
      onConfirm={async () => {
        await writes.deleteVehicle(id);
        router.dismissTo(routes.vehicles);
      }}
    />
  );
}
