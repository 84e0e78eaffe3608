import {zodResolver} from '@hookform/resolvers/zod';
import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportDetailsSchema,
} from '@streamside/functions/domain/reports';
import {useController, useForm, useWatch} from 'react-hook-form';

import {Button} from '../../components/buttons/Button';
import {ChipGroup} from '../../components/inputs/ChipGroup';
import {FormTextField} from '../../components/inputs/FormTextField';
import {GuardedSheet} from '../../components/popups/GuardedSheet';
import {useSnackbar} from '../../components/popups/useSnackbar';
import {Notice} from '../../components/states/Notice';
import {RefusalNotice} from '../../components/states/RefusalNotice';
import {AppText} from '../../components/text/AppText';
import {useCreateReport} from '../../data/reports';
import {translateFieldError} from '../../logic/forms/translateFieldError';
import {translate} from '../../logic/localization/translate';

/** Reports `target`, a `kind` with its IDs. Render it only while it is open. */
export function ReportSheet({target, onClose}) {
  const {showSnackbar} = useSnackbar();
  const {mutate: createReport, error, isPending} = useCreateReport();
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(reportDetailsSchema),
    defaultValues: {reason: null, note: ''},
  });
  const {field: reason, fieldState} = useController({control, name: 'reason'});
  const note = useWatch({control, name: 'note'});

  function confirmSent({queue}) {
    onClose();
    showSnackbar({message: translate(`reports.sheet.sent.${queue}`)});
  }

  return (
    <GuardedSheet
      title={translate(`reports.kinds.${target.kind}.sheetTitle`)}
      footer={
        <>
          <RefusalNotice error={error} feature="reports" />
          <Button
            label={translate('reports.sheet.send')}
            isLoading={isPending}
            onPress={handleSubmit((details) =>
              createReport({...details, target}, {onSuccess: confirmSent}),
            )}
            testID="report.sendButton"
          />
        </>
      }
      hasUnsavedChanges={note.trim() !== ''}
      onClose={onClose}
      testID="report">
      <AppText variant="bodySmall" color="onSurfaceVariant">
        {translate('reports.sheet.message')}
      </AppText>
      <ChipGroup
        label={translate('reports.sheet.reason')}
        options={REPORT_REASONS.map((value) => ({
          value,
          label: translate(`reports.reasons.${value}`),
        }))}
        value={reason.value}
        onChange={reason.onChange}
        error={translateFieldError(fieldState)}
        testID="report.reason"
      />
      {reason.value === 'danger' && (
        <Notice
          icon="phone-alert-outline"
          message={translate('reports.sheet.emergency')}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={translate('reports.sheet.note')}
        maxLength={MAX_REPORT_NOTE_LENGTH}
        multiline
        testID="report.note"
      />
    </GuardedSheet>
  );
}
