import {Skeleton} from '../../components/states/Skeleton';
import {AppText} from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';

// Longer than the visible lines, and avoids laying out a whole book.
const MAX_TEXT_LENGTH = 1000;

/** Renders the first lines of a result of `usePassage`, for use inside a pressable card. */
export function PassageExcerpt({passage: {status, text, missingMessage}}) {
  if (status === 'loading') {
    return <Skeleton height={48} />;
  }
  if (status === 'ready') {
    return (
      <AppText variant="writing" numberOfLines={4}>
        {text.slice(0, MAX_TEXT_LENGTH)}
      </AppText>
    );
  }
  return (
    <AppText variant="bodySmall" color="onSurfaceVariant">
      {missingMessage ?? translate('scripture.textUnavailable')}
    </AppText>
  );
}
