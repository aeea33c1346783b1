// Hermes has no plural rules of its own.
import 'intl-pluralrules';
import { languageSchema, type Language, type Translated } from '@muster/domain/language';
import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import { createInstance, type ResourceLanguage } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { en } from './en';
import { es } from './es';
import { locales } from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Translated<ResourceLanguage> = {
  en: { translation: en },
  es: { translation: es },
};

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: locales.en.tag,
  fallbackLng: 'en',
  initAsync: false,
  // Text is never drawn as markup, so there is nothing to escape.
  interpolation: { escapeValue: false },
});

export const { t } = i18n;

// For a rule with no sentence of its own, since zod words those for programmers.
z.config({ customError: () => t('common.notValid') });

export function currentLanguage(): Language {
  return languageSchema.parse(i18n.resolvedLanguage);
}

export function setLanguage(language: Language): void {
  if (language === currentLanguage()) return;
  const { tag, dates } = locales[language];
  setDefaultOptions({ locale: dates });
  // Every language is bundled, so this takes effect at once.
  void i18n.changeLanguage(tag);
}

/** Calls back after each change, until the returned function is called. */
export function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}
