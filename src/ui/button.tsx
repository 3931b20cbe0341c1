import { Icon, type IconName } from './icon';
import { memoControl } from './memo-control';
import { Text } from './text';
import { themedStyles, useTheme } from './theme';
import { radius, size, space } from './tokens';
import { Touchable } from './touchable';

interface Props {
  label: string;
  /** For a screen reader, where the label alone would be ambiguous. */
  spoken?: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'danger' | 'small' | 'quiet';
  icon?: IconName;
  disabled?: boolean;
  'aria-expanded'?: boolean;
  /** Its share of the spare width in a row. */
  grow?: number;
}

export const Button = memoControl(function Button({
  label,
  spoken,
  kind = 'primary',
  icon,
  grow,
  ...rest
}: Props) {
  const styles = useStyles();
  const { colors, narrow } = useTheme();
  const filled = kind === 'primary' || kind === 'danger';
  const large = kind !== 'small' && kind !== 'quiet';
  return (
    <Touchable
      {...rest}
      label={spoken ?? label}
      style={[styles.base, large && styles.large, styles[kind], { flexGrow: grow }]}
    >
      {icon && <Icon name={icon} color={filled ? colors.background : colors.ink} />}
      <Text
        preset={large && !narrow ? 'strong' : 'label'}
        color={filled ? 'inverse' : 'ink'}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
});

export const IconButton = memoControl(function IconButton({
  icon,
  ...rest
}: Pick<Props, 'label' | 'onPress'> & { icon: IconName }) {
  return (
    <Touchable {...rest} style={useStyles().base}>
      <Icon name={icon} />
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  base: { flexDirection: 'row', alignItems: 'center', gap: space.sm, borderRadius: radius.control },
  large: { minHeight: size.button, paddingHorizontal: space.md, paddingVertical: space.sm },
  primary: { backgroundColor: colors.ink },
  danger: { backgroundColor: colors.danger.shape },
  secondary: { borderWidth: 1, borderColor: colors.muted },
  small: {
    borderWidth: 1,
    borderColor: colors.muted,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  quiet: {},
}));
