import {estimateReadingMinutes} from '../content/readingTime';
import {translate} from '../localization/translate';

export const ITEM_TYPES = ['article', 'video'];

export function sortByTitle(items) {
  const collator = new Intl.Collator('en');
  return [...items].sort((first, second) =>
    collator.compare(first.title, second.title),
  );
}

/** Returns a text such as "Prayer · 4 min read". */
export function formatItemOverline({discipline, type, body}) {
  const hasReadingTime = type === 'article' && Boolean(body);
  return translate(`library.overlines.${hasReadingTime ? 'timed' : type}`, {
    discipline: translate(`disciplines.${discipline}.shortName`),
    minutes: hasReadingTime && estimateReadingMinutes(body),
  });
}
