import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';

import {Button} from '../../../components/buttons/Button';
import {DiscardSheet} from '../../../components/popups/DiscardSheet';
import {Sheet} from '../../../components/popups/Sheet';
import {usePopup} from '../../../components/popups/usePopup';
import {useUpdateReadingPlan} from '../../../data/readingPlans';
import {translate} from '../../../logic/localization/translate';
import {nameSchema} from '../../../logic/readingPlans/planForm';
import {PlanNameField} from '../PlanNameField';

export function RenameSheet({plan, onClose}) {
  const {mutate: updatePlan, isPending} = useUpdateReadingPlan(plan.id);
  const confirmation = usePopup();
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {name: plan.name},
    resolver: zodResolver(nameSchema),
  });
  const submitForm = handleSubmit((changes) =>
    updatePlan(changes, {onSuccess: onClose}),
  );

  if (confirmation.isOpen) {
    return (
      <DiscardSheet
        title={translate('readingPlans.actions.discardName')}
        onConfirm={onClose}
        onClose={confirmation.close}
      />
    );
  }
  return (
    <Sheet
      title={translate('readingPlans.actions.renameTitle')}
      onClose={formState.isDirty ? () => confirmation.open() : onClose}
      footer={
        <Button
          label={translate('common.save')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
      testID="planDetail.renameSheet">
      <PlanNameField
        control={control}
        autoFocus
        onSubmitEditing={submitForm}
        testID="planDetail.renameSheet.name"
      />
    </Sheet>
  );
}
