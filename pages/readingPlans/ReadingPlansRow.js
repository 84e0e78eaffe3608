import {LinkRow} from '../../components/lists/LinkRow';
import {useReadingPlans} from '../../data/readingPlans';
import {translate} from '../../logic/localization/translate';
import {getProgress} from '../../logic/readingPlans/progress';

/** Renders the More row that opens the reading plans. */
export function ReadingPlansRow() {
  const {data: entries = []} = useReadingPlans();
  const count = entries.filter(({days}) => getProgress(days).nextDay).length;

  return (
    <LinkRow
      routeName="ReadingPlans"
      icon="calendar-check-outline"
      title={translate('readingPlans.title')}
      value={
        count > 0 ? translate('readingPlans.activeCount', {count}) : undefined
      }
      testID="more.readingPlansRow"
    />
  );
}
