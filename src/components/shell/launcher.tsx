import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { GarageOpenError, type OpenFailure } from '../../core/garage';
import type { Ports } from '../../core/ports';
import { FONT_FILES } from '../../ui/fonts';
import { FirstRunScreen } from '../settings/first-run-screen';
import { AppContext } from '../state/app-context';
import { launch, type App } from '../state/launch';
import { useIsForeground } from '../state/use-foreground';
import { WordsProvider } from '../words/words-context';
import { LoadingScreen, ReloadScreen } from './status-screens';

/** Opens storage, and then shows first run or the app. */
export function Launcher({ ports, children }: { ports: Ports; children: ReactNode }) {
  const { i18n } = useTranslation();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [app, setApp] = useState<App | OpenFailure | null>(null);
  useEffect(() => {
    launch(ports, i18n.t).then(setApp, (error: unknown) =>
      setApp(error instanceof GarageOpenError ? error.reason : 'unreadable'),
    );
  }, [ports, i18n]);

  const ready = app !== null && (fontsLoaded || fontError !== null);
  useEffect(() => {
    if (ready) ports.system.hideSplash();
  }, [ports, ready]);

  if (!ready) return <LoadingScreen />;
  if (typeof app === 'string') return <ReloadScreen trouble={app} ports={ports} />;
  return <Launched app={app}>{children}</Launched>;
}

function Launched({ app, children }: { app: App; children: ReactNode }) {
  const isSetUp = useStore(app.settings.store, ({ settings }) => settings !== null);
  const inForeground = useIsForeground();
  useEffect(() => void app.tidyFiles(), [app]);
  // Permission for notifications can be withdrawn while the app is in the background.
  useEffect(() => {
    if (inForeground) void app.reminder.sync();
  }, [app, inForeground]);
  return (
    <AppContext value={app}>
      <QueryClientProvider client={app.queries}>
        {isSetUp ? <WordsProvider>{children}</WordsProvider> : <FirstRunScreen />}
      </QueryClientProvider>
    </AppContext>
  );
}
