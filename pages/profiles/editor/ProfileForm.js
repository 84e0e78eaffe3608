import {
  MAX_HANDLE_LENGTH,
  MIN_HANDLE_LENGTH,
} from '@streamside/functions/domain/profiles';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/buttons/Button';
import {FormTextField} from '../../../components/inputs/FormTextField';
import {Page} from '../../../components/layout/Page';
import {ListCard} from '../../../components/lists/ListCard';
import {AppIcon} from '../../../components/media/AppIcon';
import {DiscardGuard} from '../../../components/popups/DiscardGuard';
import {Notice} from '../../../components/states/Notice';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {FormHeading} from '../../../components/text/FormHeading';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {NameField} from '../../account/NameField';
import {ProfilePhotoRow} from '../../settings/ProfilePhotoRow';
import {FindableField} from '../FindableField';
import {useProfileForm} from './useProfileForm';

export function ProfileForm({onSaved}) {
  const handleRef = useRef(null);
  const {
    control,
    guardRef,
    isNew,
    isDirty,
    isSaving,
    errorMessage,
    submitForm,
  } = useProfileForm(onSaved);

  return (
    <Page
      title={isNew ? undefined : translate('profiles.editor.title')}
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label={translate(isNew ? 'common.continue' : 'common.save')}
            isLoading={isSaving}
            onPress={submitForm}
            testID="profileEditor.saveButton"
          />
        </>
      }
      testID="profileEditor.page">
      {isNew && (
        <FormHeading
          title={translate('profiles.editor.newTitle')}
          message={translate('profiles.editor.newMessage')}
        />
      )}
      <OfflineBanner message={translate('profiles.editor.offline')} />
      <NameField
        control={control}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => handleRef.current.focus()}
        testID="profileEditor.name"
      />
      <FormTextField
        ref={handleRef}
        control={control}
        name="handle"
        label={translate('profiles.editor.handle')}
        helper={translate('profiles.editor.handleHelper')}
        errorValues={{
          minLength: MIN_HANDLE_LENGTH,
          maxLength: MAX_HANDLE_LENGTH,
        }}
        leading={<AppIcon name="at" size={20} color="onSurfaceVariant" />}
        boxStyle={styles.handleBox}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        testID="profileEditor.handle"
      />
      <ListCard>
        <ProfilePhotoRow />
      </ListCard>
      <FindableField control={control} />
      <DiscardGuard ref={guardRef} hasUnsavedChanges={isDirty} />
    </Page>
  );
}

const styles = StyleSheet.create({
  handleBox: {paddingLeft: SPACING.lg},
});
