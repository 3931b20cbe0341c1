import { useState, type Ref } from 'react';
import type { TextInput } from 'react-native';

import { MAX_ODOMETER, readOdometer } from '../../core/input/odometer';
import type { DistanceUnit } from '../../core/vehicle';
import { Field } from '../../ui/field';
import { useWords } from '../words/words-context';

interface Props {
  ref?: Ref<TextInput>;
  text: string;
  unit: DistanceUnit;
  hint?: string;
  /** The user has tried to go on, so unfinished text such as "45," is an error too. */
  insist: boolean;
  /** What is wrong with text that is readable. */
  conflict?: string | null;
  onChange: (text: string) => void;
}

export function OdometerField({ text, unit, insist, conflict, onChange, ...rest }: Props) {
  const { t, number } = useWords();
  const [leftAt, setLeftAt] = useState<string | null>(null);
  const result = readOdometer(text);
  const finished = insist || leftAt === text;
  const refusal =
    result.status === 'refused' && (finished || result.cause !== 'not-whole') && result.cause;
  return (
    <Field
      {...rest}
      label={t('odometer.label')}
      aside={t('common.optional')}
      preset="heading"
      keyboardType="number-pad"
      suffix={t(`units.${unit}`)}
      value={text}
      onChangeText={onChange}
      onBlur={() => setLeftAt(text)}
      error={refusal ? t(`odometer.refused.${refusal}`, { max: number(MAX_ODOMETER) }) : conflict}
    />
  );
}
