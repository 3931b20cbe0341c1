import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Divider } from '../../ui/layout';
import { Caption } from '../../ui/text';
import { LegalLink } from '../legal/legal-link';

/** The end of a result: what can still be changed, the legal table and the disclaimer. */
export function CheckLinks({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <LegalLink />
        <Divider />
        {children}
      </Card>
      <Caption>{t('app.disclaimer')}</Caption>
    </>
  );
}
