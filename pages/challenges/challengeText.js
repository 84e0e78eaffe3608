import {translate} from '../../logic/localization/translate';

/** Returns a text such as "Serving · 7 days". */
export function formatOverline({discipline, tasks}) {
  return translate('challenges.overline', {
    discipline: translate(`disciplines.${discipline}.shortName`),
    count: tasks.length,
  });
}

/** Returns a text such as "2 of 7 days done". */
export function formatProgress({status, completedCount, dayCount}) {
  return translate(`challenges.status.${status}`, {completedCount, dayCount});
}
