import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '../../ui/rows';
import { routes } from '../shell/routes';

export function LegalLink() {
  const { t } = useTranslation();
  return (
    <LinkRow
      label={t('legal.title')}
      detail={t('legal.detail')}
      onPress={() => router.navigate(routes.legal)}
    />
  );
}
