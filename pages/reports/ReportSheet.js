import {zodResolver} from '@hookform/resolvers/zod';
import {
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportDetailsSchema,
} from '@streamside/functions/domain/reports';
import {useController, useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {Button} from '../../components/buttons/Button';
import {ChipGroup} from '../../components/inputs/ChipGroup';
import {FormTextField} from '../../components/inputs/FormTextField';
import {DiscardSheet} from '../../components/popups/DiscardSheet';
import {Sheet} from '../../components/popups/Sheet';
import {usePopup} from '../../components/popups/usePopup';
import {useSnackbar} from '../../components/popups/useSnackbar';
import {Notice} from '../../components/states/Notice';
import {AppText} from '../../components/text/AppText';
import {useCreateReport} from '../../data/reports';
import {getRefusalMessage} from '../../logic/localization/refusalMessage';
import {translate} from '../../logic/localization/translate';

/** Reports `target`, a `kind` with its IDs. Render it only while it is open. */
export function ReportSheet({target, onClose}) {
  const {showSnackbar} = useSnackbar();
  const discardSheet = usePopup();
  const {mutate: createReport, error, isPending} = useCreateReport();
  const {control, getValues, handleSubmit} = useForm({
    resolver: zodResolver(reportDetailsSchema),
    defaultValues: {reason: null, note: ''},
  });
  const {field: reason, fieldState} = useController({control, name: 'reason'});

  function confirmSent({queue}) {
    onClose();
    showSnackbar({message: translate(`reports.sheet.sent.${queue}`)});
  }

  function requestClose() {
    if (getValues('note').trim()) {
      Keyboard.dismiss();
      discardSheet.open();
    } else {
      onClose();
    }
  }

  return (
    <>
      <Sheet
        title={translate(`reports.kinds.${target.kind}.sheetTitle`)}
        footer={
          <>
            {error && (
              <Notice
                tone="error"
                message={getRefusalMessage(error, 'reports')}
              />
            )}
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
        onClose={requestClose}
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
          error={fieldState.error && translate(fieldState.error.message)}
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
      </Sheet>
      <DiscardSheet
        isOpen={discardSheet.isOpen}
        onConfirm={onClose}
        onClose={discardSheet.close}
      />
    </>
  );
}
