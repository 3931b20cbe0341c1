import { useState } from 'react';

import type { Tire } from '../../core/check';
import type { Position } from '../../core/vehicle';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Divider, Stack } from '../../ui/layout';
import { Failure } from '../../ui/notice';
import { LinkRow, ToggleRow } from '../../ui/rows';
import { useAction } from '../state/use-action';
import { tireList, tireName } from '../words/names';
import { capitalized } from '../words/words';
import { useWords } from '../words/words-context';

interface Props {
  tires: Pick<Tire, 'position' | 'restart'>[];
  onSave: (marked: Position[]) => Promise<void>;
}

/** Marks which tires of a check were replaced or moved. */
export function RestartDialog({ tires, onSave, onClose }: Props & { onClose: () => void }) {
  const words = useWords();
  const { t } = words;
  const positions = tires.map(({ position }) => position);
  const [marked, setMarked] = useState(
    tires.flatMap(({ position, restart }) => (restart ? position : [])),
  );
  const saving = useAction();
  return (
    <Dialog title={t('restart.title')} text={t('restart.text')} onClose={onClose}>
      <Stack gap="xs">
        <ToggleRow
          label={t('restart.all')}
          value={marked.length === positions.length}
          onChange={(on) => setMarked(on ? positions : [])}
        />
        <Divider />
        {positions.map((position) => (
          <ToggleRow
            key={position}
            label={tireName(words, position)}
            value={marked.includes(position)}
            onChange={(on) =>
              setMarked(
                positions.filter((each) => (each === position ? on : marked.includes(each))),
              )
            }
          />
        ))}
      </Stack>
      {saving.failed && <Failure text={t('common.notSaved')} />}
      <Button
        label={t('common.done')}
        onPress={() => saving.run(() => onSave(marked).then(onClose))}
      />
      <Button kind="quiet" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}

export function RestartRow(props: Props) {
  const words = useWords();
  const [open, setOpen] = useState(false);
  const marked = capitalized(
    tireList(
      words,
      props.tires.filter(({ restart }) => restart),
    ),
  );
  return (
    <>
      <LinkRow
        label={words.t('restart.title')}
        detail={marked || words.t('restart.none')}
        onPress={() => setOpen(true)}
      />
      {open && <RestartDialog {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
