import {zodResolver} from '@hookform/resolvers/zod';
import {
  GROUP_TYPES,
  groupDetailsSchema,
  MAX_GROUP_DESCRIPTION_LENGTH,
  MAX_GROUP_NAME_LENGTH,
} from '@streamside/functions/domain/groups';
import {useRef} from 'react';
import {useController, useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {ChipGroup} from '../../../components/inputs/ChipGroup';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {Page} from '../../../components/layout/Page';
import {DiscardGuard} from '../../../components/popups/DiscardGuard';
import {RefusalNotice} from '../../../components/states/RefusalNotice';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {GROUP_TYPE_ICONS} from '../groupTypeIcons';

/** Runs `mutation` with `getInput({values, changes})`, then calls `onSaved(result)` or `onError(error)`. */
export function GroupForm({
  defaultValues,
  mutation,
  getInput,
  saveLabel,
  onSaved,
  onError,
  ...pageProps
}) {
  const guardRef = useRef(null);
  const {
    control,
    formState: {isDirty, dirtyFields},
    handleSubmit,
  } = useForm({defaultValues, resolver: zodResolver(groupDetailsSchema)});
  const {field: typeField} = useController({control, name: 'type'});

  function saveValues(values) {
    const changes = Object.fromEntries(
      Object.entries(values).filter(([name]) => dirtyFields[name]),
    );
    mutation.mutate(getInput({values, changes}), {
      onSuccess(result) {
        guardRef.current.allowExit();
        onSaved(result);
      },
      onError,
    });
  }

  return (
    <Page
      leading="close"
      contentStyle={styles.content}
      footer={
        <>
          <RefusalNotice error={mutation.error} feature="groups" />
          <Button
            label={saveLabel}
            isLoading={mutation.isPending || mutation.isSuccess}
            onPress={handleSubmit(saveValues)}
            testID="groupEditor.saveButton"
          />
        </>
      }
      testID="groupEditor.page"
      {...pageProps}>
      <FormTextField
        control={control}
        name="name"
        label={translate('groups.editor.name')}
        placeholder={translate('groups.editor.namePlaceholder')}
        errorValues={{max: MAX_GROUP_NAME_LENGTH}}
        autoFocus={!defaultValues.name}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        testID="groupEditor.name"
      />
      <ChipGroup
        label={translate('groups.editor.type')}
        options={GROUP_TYPES.map((type) => ({
          value: type,
          label: translate(`groups.types.${type}`),
          icon: GROUP_TYPE_ICONS[type],
        }))}
        value={typeField.value}
        onChange={typeField.onChange}
        testID="groupEditor.type"
      />
      <FormTextField
        control={control}
        name="description"
        label={translate('groups.editor.description')}
        placeholder={translate('groups.editor.descriptionPlaceholder')}
        helper={translate('groups.editor.descriptionHelper')}
        errorValues={{max: MAX_GROUP_DESCRIPTION_LENGTH}}
        multiline
        testID="groupEditor.description"
      />
      <DiscardGuard ref={guardRef} hasUnsavedChanges={isDirty} />
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg},
});
