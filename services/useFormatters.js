import {createFormatters} from '../logic/localization/formatters';
import {useServices} from './ServicesContext';

// Intl formats are slow to construct on Hermes, so all components share them.
const formattersByLocale = new WeakMap();

/** Returns date and time formatters for the device's locale and clock setting. */
export function useFormatters() {
  const {locale} = useServices();
  if (!formattersByLocale.has(locale)) {
    formattersByLocale.set(
      locale,
      createFormatters({
        languageTag: locale.getLanguageTag(),
        uses24HourClock: locale.getUses24HourClock(),
      }),
    );
  }
  return formattersByLocale.get(locale);
}
