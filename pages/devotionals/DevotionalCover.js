import {CoverCard} from '../../components/media/CoverCard';
import {estimateReadingMinutes} from '../../logic/content/readingTime';
import {translate} from '../../logic/localization/translate';

const PASSAGE_MINUTES = 1;

export function DevotionalCover({devotional, date, ...coverProps}) {
  return (
    <CoverCard
      seed={date}
      overline={translate('devotionals.overline', {
        minutes: estimateReadingMinutes(devotional.body) + PASSAGE_MINUTES,
      })}
      title={devotional.title}
      caption={devotional.passageRef}
      {...coverProps}
    />
  );
}
