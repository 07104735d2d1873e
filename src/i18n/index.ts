import 'intl-pluralrules';
import { createInstance, type i18n as I18n, type TFunction } from 'i18next';
import type { ErrorDetail } from '../errors';
import type { Schema } from '../types/api';
import en from './locales/en';
import lo from './locales/lo';
import th from './locales/th';
import vi from './locales/vi';
import zh from './locales/zh';

export type Language = Schema<'Language'>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language in its own script. */
export const languageNames: Record<Language, string> = {
  lo: 'ລາວ',
  en: 'English',
  th: 'ไทย',
  vi: 'Tiếng Việt',
  zh: '中文',
};
export const languages = Object.keys(languageNames) as Language[];

export function matchLanguage(locale: string): Language {
  return languages.find(language => locale.startsWith(language)) ?? 'lo';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      lo: { translation: lo },
      en: { translation: en },
      th: { translation: th },
      vi: { translation: vi },
      zh: { translation: zh },
    },
    // React renders values as text.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

export function translateError(t: TFunction, { code, params }: ErrorDetail): string {
  // A newer server can send a code that this release has no sentence for.
  return t([`errors.${code}`, 'errors.UNEXPECTED'], { replace: params });
}
