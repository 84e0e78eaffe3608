import {Row} from '../../components/layout/Row';
import {PendingMarker} from '../../components/states/PendingMarker';
import {AppText} from '../../components/text/AppText';
import {useIsAwaitingRetry} from '../../data/sync/syncHooks';
import {translate} from '../../logic/localization/translate';
import {PlanProgressBar} from './PlanProgressBar';

/** Renders the read count and bar of `plan`, and marks a change that is held up. */
export function PlanProgress({plan, progress}) {
  const isPending = useIsAwaitingRetry('readingPlans', plan.id);
  const {readCount, dayCount, percentage} = progress;

  return (
    <>
      <Row justify="space-between" isWrapping>
        <AppText variant="note" color="onSurfaceVariant">
          {translate('readingPlans.progress', {readCount, count: dayCount})}
        </AppText>
        <AppText variant="noteStrong" color="primary">
          {translate('readingPlans.percentage', {percentage})}
        </AppText>
      </Row>
      <PlanProgressBar plan={plan} progress={progress} />
      {isPending && <PendingMarker />}
    </>
  );
}
