import { use as installPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { formatNumber } from '@/lib/format';
import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const i18n = installPlugin(initReactI18next);

void i18n.init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

// `{{count, number}}` follows the device's locale, not the language of the text.
i18n.services.formatter?.add('number', formatNumber);
