import { createI18n } from '../../src/components/strings/i18n';
import { createWords } from '../../src/components/words/words';

const { t } = createI18n();

export const wordsIn = (unit = 'mm', languageTag = 'en-GB') => createWords(t, languageTag, unit);

export const plain = (text) => text.replaceAll('\u00a0', ' ');
