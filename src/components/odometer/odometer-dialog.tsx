import { useState } from 'react';

import type { OdometerConflict } from '../../core/garage';
import { readOdometer } from '../../core/input/odometer';
import type { DistanceUnit } from '../../core/vehicle';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Failure } from '../../ui/notice';
import { useApp } from '../state/app-context';
import { useAction } from '../state/use-action';
import { useWords } from '../words/words-context';
import { OdometerField } from './odometer-field';

/** One check's odometer, being typed. */
export interface OdometerEdit {
  title: string;
  text: string;
  conflict: OdometerConflict | null;
  save: (odometer: number | null) => Promise<OdometerConflict | null>;
}

interface Props {
  first: OdometerEdit;
  unit: DistanceUnit;
  onClose: () => void;
}

/**
 * Edits an odometer. When another check's stands in the way, that one may hold the typo, so it
 * can be corrected in turn, and the dialog then comes back to the one before.
 */
export function OdometerDialog({ first, unit, onClose }: Props) {
  const { t, date, distance, number } = useWords();
  const { writes } = useApp();
  const [[edit, ...waiting], setEdits] = useState<[OdometerEdit, ...OdometerEdit[]]>([first]);
  const [triedText, setTriedText] = useState(first.text);
  const saving = useAction();
  const { conflict } = edit;

  function leave(corrected: boolean) {
    const [next, ...rest] = waiting;
    if (next) setEdits([corrected ? { ...next, conflict: null } : next, ...rest]);
    else onClose();
  }

  async function save(text: string) {
    setTriedText(text);
    const result = readOdometer(text);
    if (result.status === 'refused') return;
    const found = await edit.save(result.value);
    if (found) setEdits([{ ...edit, conflict: found }, ...waiting]);
    else leave(true);
  }

  function correct(other: OdometerConflict) {
    const correction: OdometerEdit = {
      title: t('odometer.correctTitle', { date: date(other.date) }),
      text: number(other.odometer),
      conflict: null,
      save: (odometer) => writes.setOdometer(other.checkId, odometer),
    };
    setEdits([correction, edit, ...waiting]);
  }

  return (
    <Dialog title={edit.title} onClose={() => leave(false)}>
      <OdometerField
        unit={unit}
        text={edit.text}
        insist={edit.text === triedText}
        onChange={(text) => setEdits([{ ...edit, text, conflict: null }, ...waiting])}
        conflict={
          conflict &&
          t(`odometer.conflict.${conflict.side}`, {
            distance: distance(conflict.odometer, unit),
            date: date(conflict.date),
          })
        }
      />
      {saving.failed && <Failure text={t('common.notSaved')} />}
      <Button
        label={t('odometer.saveWith')}
        disabled={saving.busy}
        onPress={() => saving.run(() => save(edit.text))}
      />
      {conflict && (
        <Button
          kind="secondary"
          label={t(`odometer.correct.${conflict.side}`)}
          onPress={() => correct(conflict)}
        />
      )}
      <Button
        kind="secondary"
        label={t('odometer.saveWithout')}
        onPress={() => saving.run(() => save(''))}
      />
      <Button kind="quiet" label={t('common.cancel')} onPress={() => leave(false)} />
    </Dialog>
  );
}
