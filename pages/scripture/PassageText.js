import {Fragment} from 'react';

import {Notice} from '../../components/states/Notice';
import {Skeleton} from '../../components/states/Skeleton';
import {AppText} from '../../components/text/AppText';
import {BibleErrorState} from './BibleErrorState';
import {VerseNumber} from './VerseNumber';

const MAX_VERSE_COUNT = 40;

/** Renders a result of `usePassage` in each of its states. */
export function PassageText({passage, ...textProps}) {
  const {status, verses, missingMessage, retry} = passage;

  if (status === 'loading') {
    return <Skeleton height={62} />;
  }
  if (status === 'failed') {
    return <BibleErrorState onRetry={retry} />;
  }
  if (status === 'missing') {
    return <Notice tone="info" message={missingMessage} />;
  }
  return (
    <AppText variant="scripture" {...textProps}>
      {verses.slice(0, MAX_VERSE_COUNT).map(({verse, text}, index) => (
        <Fragment key={index}>
          {index > 0 && ' '}
          {verses.length > 1 && <VerseNumber verse={verse} />}
          {text}
        </Fragment>
      ))}
      {verses.length > MAX_VERSE_COUNT && ' …'}
    </AppText>
  );
}
