import {Card} from '../../../components/layout/Card';
import {Notice} from '../../../components/states/Notice';
import {translate} from '../../../logic/localization/translate';
import {useFormatters} from '../../../services/useFormatters';
import {PlanHeading} from '../PlanHeading';
import {PlanProgress} from '../PlanProgress';

export function PlanSummary({plan, progress, isBehind, onCatchUp}) {
  const {formatDate} = useFormatters();
  const caption =
    progress.nextDay && !isBehind
      ? translate('readingPlans.detail.ends', {
          date: formatDate(progress.endDate),
        })
      : translate('readingPlans.detail.started', {
          date: formatDate(plan.days[0].date),
        });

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
