import { mapValues } from 'es-toolkit';
import { createInstance, type i18n } from 'i18next';
import prettyBytes from 'pretty-bytes';

import type { Language } from '../../state/settings';
import * as en from './en';
import * as ja from './ja';
import * as ko from './ko';
import * as zh from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Every English key, so that a missing one fails the build. Only English has a singular. */
type Complete<Texts> = {
  [Key in Exclude<keyof Texts, `${string}_one`>]: Texts[Key] extends string ? string : Complete<Texts[Key]>;
};

export const texts: Record<Language, Complete<typeof en>> = { en, zh, ja, ko };

/** A language that the app lacks gives English. */
export function createTranslator(language: string): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    supportedLngs: Object.keys(texts),
    resources: mapValues(texts, (features) => ({ translation: { ...features } })),
    initAsync: false,
    // Texts are drawn, never parsed as markup.
    interpolation: { escapeValue: false },
  });
  translator.services.formatter?.add('bytes', (bytes: number) => prettyBytes(bytes));
  return translator;
}
