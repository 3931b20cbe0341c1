import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { routes } from './routes';
import { LoadingScreen, TroubleScreen, type Missing } from './status-screens';

export function NotFoundScreen({ missing = 'page' }: { missing?: Missing }) {
  const { t } = useTranslation();
  return (
    <TroubleScreen trouble={missing}>
      <Button label={t('trouble.toVehicles')} onPress={() => router.dismissTo(routes.vehicles)} />
    </TroubleScreen>
  );
}

type Query<T> = Pick<UseQueryResult<T | null>, 'data' | 'isError' | 'isFetching'> & {
  refetch: () => unknown;
};

/** Shows a screen once its data is there, and the right state until then. */
export function Loaded<T>({
  query,
  missing,
  children,
}: {
  query: Query<T>;
  missing?: Missing;
  children: (data: T) => ReactNode;
}) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <TroubleScreen trouble="read">
        <Button label={t('common.tryAgain')} onPress={query.refetch} />
        {router.canGoBack() && (
          <Button kind="secondary" label={t('common.back')} onPress={router.back} />
        )}
      </TroubleScreen>
    );
  }
  if (query.data) return children(query.data);
  return query.isFetching ? <LoadingScreen /> : <NotFoundScreen missing={missing} />;
}

/** For a part of a screen whose own data could not be read. */
export function ReadFailure({ query }: { query: Query<unknown> }) {
  const { t } = useTranslation();
  if (!query.isError) return null;
  return (
    <Notice tone="danger" text={t('trouble.read.title')}>
      <Button kind="small" label={t('common.tryAgain')} onPress={query.refetch} />
    </Notice>
  );
}
