import {Card} from '../../../components/layout/Card';
import {Notice} from '../../../components/states/Notice';
import {translate} from '../../../logic/localization/translate';
import {getBook} from '../../../logic/scripture/books';
import {useFormatters} from '../../../services/useFormatters';
import {PlanHeading} from '../PlanHeading';
import {PlanProgress} from '../PlanProgress';

const MAX_LISTED_BOOK_COUNT = 3;

export function PlanSummary({plan, progress, isBehind, onCatchUp}) {
  const {formatDate} = useFormatters();
  const booksText =
    plan.bookIds.length <= MAX_LISTED_BOOK_COUNT
      ? plan.bookIds.map((bookId) => getBook(bookId).name).join(', ')
      : translate('readingPlans.detail.bookCount', {
          count: plan.bookIds.length,
        });
  const caption =
    progress.nextDay && !isBehind
      ? translate('readingPlans.detail.ends', {
          date: formatDate(progress.endDate),
        })
      : booksText;

  return (
    <>
      <PlanHeading plan={plan} caption={caption} titleVariant="headline" />
      <Card>
        <PlanProgress plan={plan} progress={progress} />
      </Card>
      {isBehind && (
        <Notice
          message={translate('readingPlans.catchUp.message')}
          actionLabel={translate('readingPlans.catchUp.action')}
          onAction={onCatchUp}
          testID="planDetail.catchUp"
        />
      )}
      {!progress.nextDay && (
        <Notice
          icon="white-balance-sunny"
          title={translate('readingPlans.detail.finishedTitle')}
          message={translate('readingPlans.detail.finishedMessage')}
          testID="planDetail.finished"
        />
      )}
    </>
  );
}
