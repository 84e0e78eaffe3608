import {
  createSchedule,
  findDevotional,
} from '../../../logic/devotionals/schedule';
import {formatContentTitle, getNewestFields} from '../content/contentItems';

/**
 * Returns `getEntry(date)`, whose result is `{kind, title, itemId}`. `kind` is
 * `published`, `draft`, `rotation` or `empty`; only the first two have an `itemId`.
 */
export function createEntryLookup(items) {
  const schedule = createSchedule(
    items.flatMap(({published}) => published ?? []),
  );

  return (date) => {
    const devotional = findDevotional(schedule, {date, today: date});
    if (devotional?.date) {
      return {
        kind: 'published',
        title: devotional.title,
        itemId: devotional.id,
      };
    }
    const draft = items.find((item) => getNewestFields(item).date === date);
    if (draft) {
      return {
        kind: 'draft',
        title: formatContentTitle(getNewestFields(draft)),
        itemId: draft.id,
      };
    }
    return devotional
      ? {kind: 'rotation', title: devotional.title}
      : {kind: 'empty', title: ''};
  };
}
