import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Live } from '../../ui/live';
import { Notice } from '../../ui/notice';
import { useApp } from '../state/app-context';

/** Explains a denied permission, and links to where it can be allowed. */
export function PermissionNotice({ text }: { text: string }) {
  const { t } = useTranslation();
  const { system } = useApp().ports;
  return (
    <Live spoken={text}>
      <Notice text={text}>
        <Button
          kind="small"
          label={t('common.openSettings')}
          onPress={() => void system.openSettings()}
        />
      </Notice>
    </Live>
  );
}
