import {translate} from '../../../logic/localization/translate';

/** Describes `prayingIds`, such as "3 praying" or, when they include `userId`, "You and 2 others". */
export function getPrayingLabel({request, prayingIds, userId}) {
  if (request.status === 'open' && prayingIds.includes(userId)) {
    return translate('sharedPrayer.praying.withYou', {
      count: prayingIds.length - 1,
    });
  }
  return translate(`sharedPrayer.praying.${request.status}`, {
    count: prayingIds.length,
  });
}
