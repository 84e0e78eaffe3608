import {DISCIPLINES} from '@streamside/functions/domain/disciplines';
import {parsePassage} from '@streamside/functions/domain/passageReference';

import {useToday} from '../../../../data/localTime';
import {ChallengeContent} from '../../../../pages/challenges/detail/ChallengeContent';
import {DevotionalContent} from '../../../../pages/devotionals/DevotionalContent';
import {ThemeCard} from '../../../../pages/snapshot/result/ThemeCard';
import {ThemeHabitButton} from '../../../../pages/snapshot/result/ThemeHabitButton';
import {formatContentTitle} from '../contentItems';

/** Returns a snapshot result whose lowest score assigns the Theme of `themeId`. */
function createPreviewResult(themeId) {
  const scores = DISCIPLINES.map((discipline) => [
    discipline,
    discipline === themeId ? 0 : 100,
  ]);
  return {themeId, scores: Object.fromEntries(scores)};
}

/** Renders the possibly incomplete `fields` of a devotional, challenge or Theme. */
export function MemberContent({collection, id, fields}) {
  const today = useToday();
  const title = formatContentTitle(fields);

  if (collection === 'challenges') {
    return <ChallengeContent challenge={{...fields, id, title}} />;
  }
  if (collection === 'themes') {
    const {discipline, habitName, verseRef} = fields;
    return (
      <>
        <ThemeCard
          theme={{
            ...fields,
            name: title,
            verseRef: parsePassage(verseRef)?.label ?? '',
          }}
          result={createPreviewResult(discipline)}
          isLatest
        />
        <ThemeHabitButton discipline={discipline} habitName={habitName} />
      </>
    );
  }
  const passage = parsePassage(fields.passageRef);
  return (
    <DevotionalContent
      devotional={{
        ...fields,
        title,
        passageRef: passage?.label,
        passageOsis: passage?.osis,
      }}
      date={fields.date ?? today}
    />
  );
}
