import { Stack } from 'expo-router';

import { useTheme } from '../../ui/theme';

export function Navigator() {
  const { colors } = useTheme();
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
    >
      <Stack.Screen name="index" />
      {/* A swipe back would drop the photo in the middle of a drag. */}
      <Stack.Screen name="vehicle/[id]/photo" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
