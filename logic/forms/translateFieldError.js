import {translate} from '../localization/translate';

/** Returns the text of a field's error, whose `message` is a translation key, or undefined without one. */
export function translateFieldError({error}, values) {
  return error && translate(error.message, values);
}
