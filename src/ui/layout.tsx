import type { ComponentPropsWithRef } from 'react';
import { View } from 'react-native';

import { themedStyles } from './theme';
import { radius, space } from './tokens';

type Props = ComponentPropsWithRef<typeof View> & { gap?: keyof typeof space };

export function Stack({ gap = 'sm', grow, style, ...rest }: Props & { grow?: boolean }) {
  const styles = useStyles();
  return <View {...rest} style={[styles[gap], grow && styles.grow, style]} />;
}

/** Wraps by default, so that large text moves to a new line and is never cut off. */
export function Row({
  gap = 'sm',
  spread,
  wrap = true,
  style,
  ...rest
}: Props & { spread?: boolean; wrap?: boolean }) {
  const styles = useStyles();
  const layout = [styles.row, styles[gap], wrap && styles.wrap, spread && styles.spread];
  return <View {...rest} style={[layout, style]} />;
}

export function Card({ gap = 'sm', style, ...rest }: Props) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, styles[gap], style]} />;
}

export const Divider = () => <View style={useStyles().divider} />;

const useStyles = themedStyles((colors) => ({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  divider: { height: 1, backgroundColor: colors.border },
}));
