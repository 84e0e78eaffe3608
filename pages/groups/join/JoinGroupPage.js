import {zodResolver} from '@hookform/resolvers/zod';
import {inviteSchema} from '@streamside/functions/domain/inviteCodes';
import {useForm} from 'react-hook-form';

import {Button} from '../../../components/buttons/Button';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {Page} from '../../../components/layout/Page';
import {RefusalNotice} from '../../../components/states/RefusalNotice';
import {FormHeading} from '../../../components/text/FormHeading';
import {useFetchGroupPreview} from '../../../data/groups';
import {translate} from '../../../logic/localization/translate';

export function JoinGroupPage({navigation}) {
  const {mutate: fetchPreview, error, isPending} = useFetchGroupPreview();
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {inviteCode: ''},
    resolver: zodResolver(inviteSchema),
  });
  const submitForm = handleSubmit(({inviteCode}) =>
    fetchPreview(inviteCode, {
      onSuccess: () => navigation.replace('GroupPreview', {inviteCode}),
    }),
  );

  return (
    <Page
      footer={
        <Button
          label={translate('groups.join.find')}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
      testID="joinGroup.page">
      <FormHeading
        title={translate('groups.join.title')}
        message={translate('groups.join.message')}
      />
      <FormTextField
        control={control}
        name="inviteCode"
        label={translate('groups.invite.code')}
        placeholder={translate('groups.join.codePlaceholder')}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
        testID="joinGroup.code"
      />
      {!formState.errors.inviteCode && (
        <RefusalNotice error={error} feature="groups" />
      )}
    </Page>
  );
}
