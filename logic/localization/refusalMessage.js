import {translate} from './translate';

/**
 * Returns the text at `<feature>.refusals.<error.details.reason>`, or else the
 * shared text for that reason, or else a request to try again.
 */
export function getRefusalMessage(error, feature) {
  const {reason = 'unknown', ...values} = error.details ?? {};
  return translate(`${feature}.refusals.${reason}`, {
    ...values,
    defaults: [
      {scope: `common.refusals.${reason}`},
      {scope: 'common.refusals.unknown'},
    ],
  });
}
