import { Stack } from 'expo-router';

import { useTheme } from '../../ui/theme';

export function Navigator() {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    />
  );
}
