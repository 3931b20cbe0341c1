import { startTransition, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { DEPTH_UNITS, NM_PER_INCH, type DepthUnit } from '../../core/depth/units';
import { entryAt } from '../../core/draft/draft';
import { withTyped } from '../../core/draft/edits';
import { readingAt, typedAt } from '../../core/draft/to-check';
import { isHalfTyped, textUnder } from '../../core/input/gauge';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Field } from '../../ui/field';
import { useRoom } from '../../ui/room';
import { Segmented } from '../../ui/segmented';
import { Caption } from '../../ui/text';
import { useApp } from '../state/app-context';
import { depthText } from '../words/depths';
import { useWords } from '../words/words-context';
import { Feedback } from './feedback';
import type { Measuring } from './use-measuring';

export function GaugePanel(measuring: Measuring) {
  const { vehicle, slot, before, earlierNm, held, edit, change, advance } = measuring;
  const words = useWords();
  const { t, unit } = words;
  const { settings, drafts } = useApp();
  const draft = useStore(drafts.store, () => drafts.of(vehicle.id)) ?? measuring.draft;
  const { keyboardUp, cramped } = useRoom();
  const field = useRef<TextInput>(null);
  const { typed } = entryAt(draft, slot);
  const text = typed ? textUnder(typed, unit) : '';
  const result = typedAt(draft, slot);

  // Text is selected only as a field gains focus, and typing has to replace an earlier value.
  useEffect(() => {
    if (before.typed) field.current?.blur();
  }, [before]);
  // Millimetres are typed, so the keyboard stays up. 32nds have a pad of their own.
  useEffect(() => {
    if (unit === 'mm' && held !== 'deep') field.current?.focus();
  }, [slot, unit, held]);

  function type(next: string, inUnit = unit) {
    // This panel follows the store at once. The rest of the screen can wait for the verdict.
    startTransition(() =>
      edit((current) => withTyped(current, slot, { text: next, unit: inUnit }, earlierNm)),
    );
    if (held) change({});
  }

  /** A value just typed was meant in the new unit. One from an earlier visit stays as it is. */
  function switchUnit(depthUnit: DepthUnit) {
    if (typed && typed !== before.typed) type(typed.text, depthUnit);
    if (depthUnit === '32nds') field.current?.blur();
    settings.remember({ depthUnit });
  }

  const examples = () => ({ example: words.number(4.5), max: depthText(words, NM_PER_INCH) });
  const refusal = result.status === 'refused' && (held || !isHalfTyped(text, unit)) && result.cause;
  const blank = result.status === 'empty' && held === 'unreadable' ? t('gauge.empty') : null;
  const deep = result.status === 'read' && result.confirm ? depthText(words, result.depthNm) : null;
  const hasOwnUnit = result.status === 'read' && result.writtenUnit !== null;

  return (
    <>
      <Field
        ref={field}
        labelHidden
        label={t('gauge.label')}
        preset="title"
        keyboardType="decimal-pad"
        // Selection comes a moment after focus, and would swallow a quick first key press.
        selectTextOnFocus={typed !== undefined && typed === before.typed}
        blurOnSubmit={false}
        value={text}
        onChangeText={type}
        onSubmitEditing={() => advance()}
        suffix={unit === '32nds' && !hasOwnUnit ? t('gauge.suffix') : undefined}
        error={refusal ? t(`gauge.refused.${refusal}`, examples()) : blank}
        beside={
          <Segmented
            label={t('gauge.unit')}
            options={DEPTH_UNITS}
            labelOf={(each) => t(`units.${each}`)}
            value={unit}
            onChange={switchUnit}
          />
        }
      />
      <Feedback
        {...measuring}
        draft={draft}
        reading={readingAt(draft, slot, vehicle.type)}
        showsPrevious={result.status === 'empty'}
        placeholder={deep ? t('gauge.unconfirmed', { depth: deep }) : t('measure.empty')}
      />
      {!keyboardUp && !cramped && <Caption>{t('gauge.how')}</Caption>}
      {held === 'deep' && deep && (
        <Dialog
          title={t('gauge.confirmTitle', { depth: deep })}
          text={t('gauge.confirmText')}
          onClose={() => change({})}
        >
          <Button
            kind="secondary"
            label={t('gauge.confirm')}
            onPress={() => advance((current) => ({ ...current, deepConfirmed: true }))}
          />
          <Button label={t('gauge.change')} onPress={() => change({})} />
        </Dialog>
      )}
    </>
  );
}
