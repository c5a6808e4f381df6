import {I18n} from 'i18n-js';
import moment from 'moment';

const TRANSLATIONS = {
  en: () => require('./translations/en.json'),
  fr: () => require('./translations/fr.json'),
  es: () => require('./translations/es.json'),
};

const DATE_NAMES = {
  fr: () => require('moment/locale/fr'),
  es: () => require('moment/locale/es'),
};

export const LOCALES = Object.keys(TRANSLATIONS);
export const LANGUAGE_NAMES = {en: 'English', fr: 'Français', es: 'Español'};

/** Any leap year, so that 29 February has a name. */
const LEAP_YEAR = 2028;

export const capitalise = text => text.charAt(0).toUpperCase() + text.slice(1);

export function languageFor(locale) {
  DATE_NAMES[locale]?.();
  const i18n = new I18n({}, {locale, missingBehavior: 'error'});
  // The constructor would copy every phrase, which slows the start.
  i18n.translations = {[locale]: TRANSLATIONS[locale]()};
  // French counts zero as singular, unless a phrase has its own wording for none.
  i18n.pluralization.register('fr', (_, count) => [
    ...(count === 0 ? ['zero'] : []),
    count < 2 ? 'one' : 'other',
  ]);

  // Grids ask for the same plain phrase once per cell.
  const phrases = {};
  const t = (key, values) =>
    values ? i18n.t(key, values) : (phrases[key] ??= i18n.t(key));
  /** `style` names a pattern under `dates` in the translations. */
  const formatDate = (day, style) =>
    moment
      .utc(Date.parse(day))
      .locale(locale)
      .format(t(`dates.${style}`));
  const formatFeast = (feast, style = 'feast') =>
    formatDate(`${LEAP_YEAR}-${feast}`, style);
  return {locale, t, formatDate, formatFeast};
}
