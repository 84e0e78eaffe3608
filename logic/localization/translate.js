import {I18n} from 'i18n-js';

import {en} from './translations/en';

const i18n = new I18n({en}, {missingBehavior: 'error'});

/** Returns the text at `key`, with `%{name}` placeholders filled from `values`. */
export function translate(key, values) {
  return i18n.t(key, values);
}

/** Adds the texts of a feature that only some bundles contain. */
export function addTranslations(translationsByLocale) {
  i18n.store(translationsByLocale);
}
