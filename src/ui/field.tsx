import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Row, Stack } from './layout';
import { Live } from './live';
import { Caption, Text, useTextProps } from './text';
import { themedStyles, useTheme } from './theme';
import { radius, size, space } from './tokens';

interface Props extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** For a field whose purpose the screen around it already shows. */
  labelHidden?: boolean;
  /** A few words opposite the label, such as "Optional". */
  aside?: string;
  /** A control that shares the field's row. */
  beside?: ReactNode;
  suffix?: string;
  hint?: string;
  error?: string | null;
  preset?: 'lead' | 'heading' | 'title';
}

const MIN_WIDTH = 130;

export function Field({
  label,
  labelHidden,
  aside,
  beside,
  suffix,
  hint,
  error,
  preset = 'lead',
  ...input
}: Props) {
  const styles = useStyles();
  const { colors, scheme, textScale } = useTheme();
  const text = useTextProps(preset, 'ink');
  const [focused, setFocused] = useState(false);
  const state = [focused && styles.focused, Boolean(error) && styles.invalid];
  return (
    <Stack>
      {!labelHidden && (
        <Row spread>
          <Text preset="label">{label}</Text>
          {aside ? <Caption>{aside}</Caption> : null}
        </Row>
      )}
      <Row gap="md">
        <View style={[styles.box, state, { minWidth: MIN_WIDTH * Math.min(textScale, 2) }]}>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            autoComplete="off"
            autoCorrect={false}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.muted}
            {...text}
            {...input}
            onFocus={() => setFocused(true)}
            onBlur={(event) => {
              setFocused(false);
              input.onBlur?.(event);
            }}
            style={[text.style, styles.input]}
          />
          {suffix ? (
            <Text preset={preset === 'title' ? 'heading' : 'label'} color="muted">
              {suffix}
            </Text>
          ) : null}
        </View>
        {beside}
      </Row>
      {error ? (
        <Live role="alert" spoken={error}>
          <Text preset="tag" color="danger">
            {error}
          </Text>
        </Live>
      ) : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  invalid: { borderColor: colors.danger.shape, boxShadow: `0 0 0 1px ${colors.danger.shape}` },
  input: {
    flex: 1,
    width: 0,
    minHeight: size.button - 2,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
