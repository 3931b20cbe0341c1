import { createContext, use, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp, useSettings } from '../state/app-context';
import { createWords, type Words } from './words';

const WordsContext = createContext<Words | null>(null);

export function WordsProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { languageTag } = useApp().ports.locale;
  const { depthUnit } = useSettings();
  const words = useMemo(() => createWords(t, languageTag, depthUnit), [t, languageTag, depthUnit]);
  return <WordsContext value={words}>{children}</WordsContext>;
}

export function useWords(): Words {
  const words = use(WordsContext);
  if (!words) throw new Error('WordsProvider is missing');
  return words;
}
