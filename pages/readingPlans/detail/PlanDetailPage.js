import {Page} from '../../../components/layout/Page';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {
  useDeleteReadingPlan,
  useReadingPlan,
  useRestoreReadingPlan,
} from '../../../data/readingPlans';
import {translate} from '../../../logic/localization/translate';
import {MissingPlanState} from '../MissingPlanState';
import {PlanDetail} from './PlanDetail';

/** Shows the plan `planId`. With `sheet=catchUp` it opens on the catch-up choices. */
export function PlanDetailPage({navigation, route}) {
  const {planId, sheet} = route.params;
  const {data: entry} = useReadingPlan(planId);
  const {mutate: deletePlan, isSuccess: isExiting} =
    useDeleteReadingPlan(planId);
  const {mutate: restorePlan} = useRestoreReadingPlan(planId);
  const {showSnackbar} = useSnackbar();

  function exitPage() {
    navigation.goBack();
    showSnackbar({
      message: translate('readingPlans.actions.deleted'),
      actionLabel: translate('common.undo'),
      onAction: () => restorePlan(),
    });
  }

  if (!entry) {
    return <Page>{entry === null && !isExiting && <MissingPlanState />}</Page>;
  }
  return (
    <PlanDetail
      {...entry}
      sheet={sheet}
      onSheetChange={(name) => navigation.setParams({sheet: name})}
      onDelete={() => deletePlan(undefined, {onSuccess: exitPage})}
    />
  );
}
