import { createInstance } from 'i18next';

import { general } from './en/general';
import { measuring } from './en/measuring';
import { methods } from './en/methods';
import { records } from './en/records';
import { verdicts } from './en/verdicts';

const en = { translation: { ...general, ...verdicts, ...measuring, ...methods, ...records } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

export function createI18n() {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: { en },
    initAsync: false,
    // React prints text as text, and the report escapes its own HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
