import {useNavigation} from '@react-navigation/native';

import {Button} from '../../../components/buttons/Button';
import {Page} from '../../../components/layout/Page';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {useToday} from '../../../data/localTime';
import {useUpdateReadingPlan} from '../../../data/readingPlans';
import {translate} from '../../../logic/localization/translate';
import {
  getProgress,
  isBehindSchedule,
} from '../../../logic/readingPlans/progress';
import {CatchUpSheet} from './CatchUpSheet';
import {PlanActions} from './PlanActions';
import {PlanDayList} from './PlanDayList';
import {PlanSummary} from './PlanSummary';

export function PlanDetail({plan, days, sheet, onSheetChange, onDelete}) {
  const navigation = useNavigation();
  const isBehind = isBehindSchedule(days, useToday());
  const progress = getProgress(days);
  const {nextDay} = progress;
  const {mutate: updatePlan} = useUpdateReadingPlan(plan.id);
  const {showSnackbar} = useSnackbar();

  /** With `undoChanges`, the snackbar offers to save those in turn. */
  function saveChanges(changes, message, undoChanges) {
    const undoAction = undoChanges && {
      actionLabel: translate('common.undo'),
      onAction: () => updatePlan(undoChanges),
    };
    updatePlan(changes, {
      onSuccess: () => showSnackbar({message, ...undoAction}),
    });
  }

  return (
    <Page
      isScrollable={false}
      actions={
        <PlanActions
          plan={plan}
          days={days}
          onSave={saveChanges}
          onDelete={onDelete}
        />
      }
      footer={
        nextDay ? (
          <Button
            label={translate('readingPlans.detail.read', {
              number: nextDay.number,
            })}
            icon="book-open-page-variant-outline"
            onPress={() =>
              navigation.navigate('ReadingPlanDay', {
                planId: plan.id,
                dayId: nextDay.id,
              })
            }
            testID="planDetail.readButton"
          />
        ) : (
          <Button
            label={translate('readingPlans.detail.startAnother')}
            onPress={() => navigation.popTo('ReadingPlans')}
          />
        )
      }
      testID="planDetail.page">
      <PlanDayList plan={plan} days={days}>
        <PlanSummary
          plan={plan}
          progress={progress}
          isBehind={isBehind}
          onCatchUp={() => onSheetChange('catchUp')}
        />
      </PlanDayList>
      {sheet === 'catchUp' && isBehind && (
        <CatchUpSheet
          plan={plan}
          days={days}
          onSave={saveChanges}
          onClose={() => onSheetChange(undefined)}
        />
      )}
    </Page>
  );
}
