import {Skeleton} from '../../../components/states/Skeleton';
import {AppText} from '../../../components/text/AppText';
import {useBibleTranslation} from '../../../data/bible';
import {translate} from '../../../logic/localization/translate';
import {BibleErrorState} from '../BibleErrorState';
import {NoMatchState} from './NoMatchState';

function getCountKey({verses, hasMore, isApproximate}) {
  if (isApproximate && verses.length > 0) {
    return 'closest';
  }
  return hasMore ? 'partialCount' : 'count';
}

/** Renders the match count of a result of `useBibleSearch`, or the reason that there is none. */
export function WordSearchStatus({
  search: {references, matches, isError, retry},
}) {
  const translation = useBibleTranslation();

  if (isError) {
    return (
      <BibleErrorState
        offlineMessage={translate('scripture.search.offline')}
        onRetry={retry}
      />
    );
  }
  if (!matches) {
    return <Skeleton height={112} />;
  }
  if (matches.verses.length === 0 && references.length === 0) {
    return <NoMatchState />;
  }
  return (
    <AppText variant="caption" aria-live="polite">
      {translate(`scripture.search.${getCountKey(matches)}`, {
        count: matches.verses.length,
        translation: translate(
          `scripture.bibleTranslation.${translation}.name`,
        ),
      })}
    </AppText>
  );
}
