import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {Page} from '../../../components/layout/Page';
import {DiscardGuard} from '../../../components/popups/DiscardGuard';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {DisciplineField} from './DisciplineField';
import {LifeAreaField} from './LifeAreaField';
import {NameField} from './NameField';
import {ReminderTimeField} from './ReminderTimeField';
import {ScheduleField} from './ScheduleField';
import {TargetField} from './TargetField';
import {useHabitForm} from './useHabitForm';

export function HabitForm({habitId, defaultValues}) {
  const {
    control,
    guardRef,
    scrollRef,
    isDirty,
    isSaving,
    applySuggestion,
    submitForm,
  } = useHabitForm({habitId, defaultValues});
  const isNew = !habitId;

  return (
    <Page
      title={translate(
        isNew ? 'habits.editor.newTitle' : 'habits.editor.editTitle',
      )}
      leading="close"
      scrollRef={scrollRef}
      contentStyle={styles.content}
      footer={
        <Button
          label={translate(isNew ? 'habits.editor.create' : 'common.save')}
          isLoading={isSaving}
          onPress={submitForm}
          testID="habitEditor.saveButton"
        />
      }
      testID="habitEditor.page">
      <NameField
        control={control}
        hasSuggestions={isNew}
        onSuggestion={applySuggestion}
      />
      <DisciplineField control={control} />
      <LifeAreaField control={control} />
      <ScheduleField control={control} />
      <TargetField control={control} />
      <ReminderTimeField control={control} />
      {!isNew && (
        <AppText variant="caption" align="center">
          {translate('habits.editor.historyNote')}
        </AppText>
      )}
      <DiscardGuard ref={guardRef} hasUnsavedChanges={isDirty} />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg},
});
