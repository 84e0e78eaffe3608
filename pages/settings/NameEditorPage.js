import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';

import {Button} from '../../components/buttons/Button';
import {Page} from '../../components/layout/Page';
import {DiscardGuard} from '../../components/popups/DiscardGuard';
import {useUpdateUser, useUserField} from '../../data/users';
import {nameSchema} from '../../logic/account/schemas';
import {translate} from '../../logic/localization/translate';
import {NameField} from '../account/NameField';

export function NameEditorPage({navigation}) {
  const {mutate: updateUser, isPending} = useUpdateUser();
  const guardRef = useRef(null);
  const {control, formState, handleSubmit} = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: {displayName: useUserField('displayName')},
  });

  function closeEditor() {
    guardRef.current.allowExit();
    navigation.goBack();
  }

  const submitForm = handleSubmit((values) => {
    if (formState.isDirty) {
      updateUser(values, {onSuccess: closeEditor});
    } else {
      closeEditor();
    }
  });

  return (
    <Page
      title={translate('settings.nameEditor.title')}
      footer={
        <Button
          label={translate('common.save')}
          isLoading={isPending}
          onPress={submitForm}
          testID="nameEditor.saveButton"
        />
      }
      testID="nameEditor.page">
      <NameField
        control={control}
        helper={translate('onboarding.name.message')}
        autoFocus
        onSubmitEditing={submitForm}
        testID="nameEditor.name"
      />
      <DiscardGuard ref={guardRef} hasUnsavedChanges={formState.isDirty} />
    </Page>
  );
}
