import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Page} from '../../../components/layout/Page';
import {DiscardGuard} from '../../../components/popups/DiscardGuard';
import {translate} from '../../../logic/localization/translate';
import {PLAN_KINDS} from '../../../logic/readingPlans/planKinds';
import {SPACING} from '../../../styles/metrics';
import {PlanNameField} from '../PlanNameField';
import {BooksField} from './BooksField';
import {CalendarFields} from './CalendarFields';
import {DurationField} from './DurationField';
import {PlanPreview} from './PlanPreview';
import {usePlanForm} from './usePlanForm';

/** Creates a plan of the route's `kind`, or of chosen books without one. */
export function PlanEditorPage({route}) {
  const kind =
    Object.keys(PLAN_KINDS).find((key) => key === route.params?.kind) ??
    'custom';
  const form = usePlanForm(kind);
  const {control} = form;

  return (
    <Page
      title={translate('readingPlans.editor.title')}
      leading="close"
      scrollRef={form.scrollRef}
      contentStyle={styles.content}
      footer={
        <Button
          label={translate('readingPlans.editor.create')}
          isLoading={form.isSaving}
          onPress={form.submitForm}
          testID="planEditor.saveButton"
        />
      }
      testID="planEditor.page">
      <PlanPreview control={control} />
      {kind === 'custom' && (
        <BooksField control={control} onBeforeChange={form.applySuggestions} />
      )}
      <PlanNameField control={control} testID="planEditor.name" />
      <DurationField control={control} />
      <CalendarFields control={control} />
      <DiscardGuard ref={form.guardRef} hasUnsavedChanges={form.isDirty} />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg},
});
