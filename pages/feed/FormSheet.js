import {GuardedSheet} from '../../components/popups/GuardedSheet';
import {translate} from '../../logic/localization/translate';
import {SaveFooter} from './SaveFooter';

/** Renders a form that `mutation` saves, with its error, and asks before closing while `isDirty`. */
export function FormSheet({
  mutation,
  isDirty,
  saveLabel = translate('common.save'),
  onSave,
  ...sheetProps
}) {
  return (
    <GuardedSheet
      hasUnsavedChanges={isDirty}
      footer={
        <SaveFooter mutation={mutation} label={saveLabel} onSave={onSave} />
      }
      {...sheetProps}
    />
  );
}
