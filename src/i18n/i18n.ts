import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/** Importing this module registers the instance that `useTranslation` reads. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // Text components render no markup, so escaping would show HTML entities.
  interpolation: { escapeValue: false },
});
