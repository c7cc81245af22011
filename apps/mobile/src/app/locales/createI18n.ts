// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';
import type { StoreApi } from 'zustand';

import type { Preferences } from '../../usecases/preferences';
import { namespaces } from './namespaces';

type Language = 'ko' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Name in keyof typeof namespaces]: (typeof namespaces)[Name]['en'] };
  }
}

const stringsIn = (language: Language): Record<string, object> =>
  Object.fromEntries(Object.entries(namespaces).map(([name, strings]) => [name, strings[language]]));

export const createI18n = (preferences: StoreApi<Preferences>, deviceLocale: string): i18n => {
  const deviceLanguage: Language = /^ko([-_]|$)/i.test(deviceLocale) ? 'ko' : 'en';
  const languageOf = ({ language }: Preferences): Language => (language === 'system' ? deviceLanguage : language);

  const instance = createInstance();
  void instance.init({
    lng: languageOf(preferences.getState()),
    defaultNS: 'common',
    resources: { ko: stringsIn('ko'), en: stringsIn('en') },
    initAsync: false,
    // Nothing here is rendered as markup.
    interpolation: { escapeValue: false },
  });
  preferences.subscribe((state) => {
    if (languageOf(state) !== instance.language) void instance.changeLanguage(languageOf(state));
  });
  return instance;
};
