import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View, type ViewProps } from 'react-native';

/** Content that a screen reader announces when it changes. `spoken` says the same in words. */
export function Live({ spoken, ...rest }: ViewProps & { spoken: string }) {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios' && spoken) {
      AccessibilityInfo.announceForAccessibilityWithOptions(spoken, { queue: true });
    }
  }, [spoken]);
  return <View aria-live="polite" {...rest} />;
}
