import {EditorPage} from '../../../components/forms/EditorPage';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {DisciplineField} from './DisciplineField';
import {LifeAreaField} from './LifeAreaField';
import {NameField} from './NameField';
import {ReminderTimeField} from './ReminderTimeField';
import {ScheduleField} from './ScheduleField';
import {TargetField} from './TargetField';
import {useHabitForm} from './useHabitForm';

export function HabitForm({habitId, defaultValues}) {
  const form = useHabitForm({habitId, defaultValues});
  const {control} = form;
  const isNew = !habitId;

  return (
    <EditorPage
      form={form}
      title={translate(
        isNew ? 'habits.editor.newTitle' : 'habits.editor.editTitle',
      )}
      saveLabel={translate(isNew ? 'habits.editor.create' : 'common.save')}
      scrollRef={form.scrollRef}
      testID="habitEditor">
      <NameField
        control={control}
        hasSuggestions={isNew}
        onSuggestion={form.applySuggestion}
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
    </EditorPage>
  );
}
