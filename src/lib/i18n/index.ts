import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './locales/en/account.json';
import app from './locales/en/app.json';
import articles from './locales/en/articles.json';
import auth from './locales/en/auth.json';
import common from './locales/en/common.json';
import discovery from './locales/en/discovery.json';
import favourites from './locales/en/favourites.json';
import geocoding from './locales/en/geocoding.json';
import loyalty from './locales/en/loyalty.json';
import menus from './locales/en/menus.json';
import photos from './locales/en/photos.json';
import reports from './locales/en/reports.json';
import social from './locales/en/social.json';
import venueManagement from './locales/en/venueManagement.json';
import verification from './locales/en/verification.json';

const namespaces = {
  account,
  app,
  articles,
  auth,
  common,
  discovery,
  favourites,
  geocoding,
  loyalty,
  menus,
  photos,
  reports,
  social,
  venueManagement,
  verification,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof namespaces;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: namespaces },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "Pip & Pod".
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
