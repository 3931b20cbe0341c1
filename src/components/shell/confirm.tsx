import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Failure } from '../../ui/notice';
import { useAction } from '../state/use-action';

interface Props {
  label: string;
  kind?: 'secondary' | 'quiet' | 'small';
  grow?: number;
  title: string;
  text: string;
  onConfirm: () => Promise<void> | void;
}

/** A button that asks before something is lost for good. The question stays up if that fails. */
export function ConfirmButton({ label, kind = 'secondary', grow, title, text, onConfirm }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const removal = useAction();
  const close = () => setAsking(false);

  async function confirm() {
    await onConfirm();
    close();
  }

  return (
    <>
      <Button kind={kind} grow={grow} label={label} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog title={title} text={text} onClose={close}>
          {removal.failed && <Failure text={t('common.notDeleted')} />}
          <Button
            kind="danger"
            label={label}
            disabled={removal.busy}
            onPress={() => removal.run(confirm)}
          />
          <Button kind="secondary" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
