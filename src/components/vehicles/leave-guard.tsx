import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';

/** Saving and deleting leave the form by other actions, which pass. */
const BACK_ACTIONS = ['GO_BACK', 'POP'];

/** Asks before going back would drop a form's changes. */
export function LeaveGuard({ changed }: { changed: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const stay = () => setHeld(null);
  usePreventRemove(changed, ({ data: { action } }) => {
    if (BACK_ACTIONS.includes(action.type)) setHeld(action);
    else navigation.dispatch(action);
  });
  if (!held) return null;
  return (
    <Dialog title={t('vehicleForm.leaveTitle')} onClose={stay}>
      <Button
        kind="secondary"
        label={t('common.discard')}
        onPress={() => navigation.dispatch(held)}
      />
      <Button label={t('vehicleForm.stay')} onPress={stay} />
    </Dialog>
  );
}
