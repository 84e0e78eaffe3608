import {
  MAX_LENGTHS,
  MAX_TASK_COUNT,
} from '@streamside/functions/domain/content';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {Button} from '../../../../components/buttons/Button';
import {IconButton} from '../../../../components/buttons/IconButton';
import {FieldShell} from '../../../../components/inputs/FieldShell';
import {TextField} from '../../../../components/inputs/TextField';
import {Row} from '../../../../components/layout/Row';
import {usePopup} from '../../../../components/popups/usePopup';
import {AppText} from '../../../../components/text/AppText';
import {translate} from '../../../../logic/localization/translate';
import {SPACING} from '../../../../styles/metrics';
import {Dialog} from '../../layout/Dialog';

/** Renders one input per day. The number of tasks is the challenge's duration. */
export function TasksField({control, name, label}) {
  const {field, fieldState, formState} = useController({control, name});
  const removal = usePopup();
  const tasks = field.value;
  const firstInvalidIndex = tasks.findIndex(
    (_, index) => fieldState.error?.[index],
  );

  /** A day that was just added is not an error until publishing. */
  function getTaskError(index) {
    const error = fieldState.error?.[index];
    return error && (formState.isSubmitted || tasks[index] !== '')
      ? translate(error.message, {maxLength: MAX_LENGTHS.task})
      : undefined;
  }

  function removeTask(index) {
    field.onChange(tasks.toSpliced(index, 1));
    removal.close();
  }

  return (
    <FieldShell
      label={`${label} · ${translate('editor.tasks.count', {count: tasks.length})}`}>
      {tasks.map((task, index) => (
        <Row key={index} gap={SPACING.xs}>
          <AppText
            variant="label"
            color="onSurfaceVariant"
            style={styles.number}>
            {index + 1}
          </AppText>
          <TextField
            ref={index === firstInvalidIndex ? field.ref : undefined}
            aria-label={translate('editor.tasks.day', {number: index + 1})}
            value={task}
            onChangeText={(text) => field.onChange(tasks.with(index, text))}
            error={getTaskError(index)}
            multiline
            rows={2}
            inputStyle={styles.input}
            style={styles.task}
          />
          <IconButton
            icon="close"
            size={20}
            color="onSurfaceVariant"
            label={translate('editor.tasks.remove', {number: index + 1})}
            isDisabled={tasks.length === 1}
            onPress={() =>
              task === '' ? removeTask(index) : removal.open(index)
            }
          />
        </Row>
      ))}
      <Button
        label={translate('editor.tasks.add')}
        icon="plus"
        variant="tonal"
        isCompact
        isDisabled={tasks.length === MAX_TASK_COUNT}
        onPress={() => field.onChange([...tasks, ''])}
        style={styles.addButton}
      />
      {removal.isOpen && (
        <Dialog
          title={translate('editor.tasks.removeTitle')}
          message={tasks[removal.value]}
          onClose={removal.close}
          actions={
            <Button
              label={translate('editor.tasks.remove', {
                number: removal.value + 1,
              })}
              variant="destructive"
              isCompact
              onPress={() => removeTask(removal.value)}
            />
          }
        />
      )}
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  number: {minWidth: SPACING.xxl},
  task: {flex: 1},
  input: {minHeight: 0, fieldSizing: 'content'},
  addButton: {
    alignSelf: 'flex-start',
    marginTop: SPACING.xs,
    marginLeft: SPACING.xxl + SPACING.xs,
  },
});
