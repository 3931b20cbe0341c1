import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Ports } from '../../core/ports';
import { ThemeProvider } from '../../ui/theme';
import { createI18n } from '../strings/i18n';
import { ErrorBoundary } from './error-boundary';
import { Launcher } from './launcher';

export function Providers({ ports, children }: { ports: Ports; children: ReactNode }) {
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider textZoom={ports.system.textZoom}>
              <StatusBar style="auto" />
              <ErrorBoundary ports={ports}>
                <Launcher ports={ports}>{children}</Launcher>
              </ErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
