import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { CameraAccess } from '../../core/ports';
import { Notice } from '../../ui/notice';
import { PermissionNotice } from '../settings/permission-notice';
import { useApp } from '../state/app-context';
import { useIsForeground } from '../state/use-foreground';

const QUERY_KEY = ['camera'];

/** Read again on each return to the foreground, since the user may have been to the settings. */
export function useCameraAccess() {
  const { ports, queries } = useApp();
  const { data: access } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => ports.camera.access(),
    enabled: useIsForeground(),
    staleTime: 0,
  });

  async function request() {
    const answer = await ports.camera.requestAccess().catch((): CameraAccess => 'no-camera');
    queries.setQueryData(QUERY_KEY, answer);
    return answer;
  }

  return { access, request };
}

export function CameraTrouble({ access }: { access: CameraAccess | undefined }) {
  const { t } = useTranslation();
  if (access === 'denied') return <PermissionNotice text={t('photo.denied')} />;
  return access === 'no-camera' && <Notice text={t('photo.noCamera')} />;
}
