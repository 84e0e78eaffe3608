import {ListRow} from '../../components/lists/ListRow';
import {ActionSheet} from '../../components/popups/ActionSheet';
import {usePopup} from '../../components/popups/usePopup';
import {useSetProfilePhoto} from '../../data/media/profilePhoto';
import {useUpdateUser, useUserField} from '../../data/users';
import {translate} from '../../logic/localization/translate';
import {AttachmentComposer} from '../media/AttachmentComposer';
import {OwnAvatar} from '../media/OwnAvatar';
import {RemoveAttachmentSheet} from '../media/RemoveAttachmentSheet';
import {UploadMarker} from '../media/UploadMarker';
import {useAttachmentComposer} from '../media/useAttachmentComposer';

export function ProfilePhotoRow() {
  const menu = usePopup();
  const removal = usePopup();
  const storagePath = useUserField('avatarUrl');
  const photo = storagePath ? {kind: 'image', storagePath} : null;
  const {mutateAsync: setProfilePhoto} = useSetProfilePhoto();
  const {mutateAsync: updateUser} = useUpdateUser();
  const composer = useAttachmentComposer({
    onAdd: (attachment) => setProfilePhoto(attachment.storagePath),
    scope: {type: 'profile'},
    hasVideo: false,
    selectionLimit: 1,
  });
  const actions = [
    {
      icon: 'camera-outline',
      label: translate('media.menu.photo'),
      onPress: composer.openCamera,
    },
    {
      icon: 'image-outline',
      label: translate('media.menu.library'),
      onPress: composer.openLibrary,
    },
    photo && {
      icon: 'trash-can-outline',
      label: translate('media.kinds.image.remove'),
      isDestructive: true,
      onPress: () => removal.open(photo),
    },
  ].filter(Boolean);

  return (
    <>
      <ListRow
        icon="camera-outline"
        title={translate('media.profile.title')}
        subtitle={translate(`media.profile.${photo ? 'change' : 'add'}`)}
        indicator={<OwnAvatar />}
        onPress={() => menu.open()}
        testID="settings.photo">
        {photo && <UploadMarker attachments={[photo]} />}
      </ListRow>
      <ActionSheet
        isOpen={menu.isOpen}
        title={translate('media.profile.title')}
        actions={actions}
        onClose={menu.close}
      />
      {removal.isOpen && (
        <RemoveAttachmentSheet
          attachment={removal.value}
          onRemove={() => updateUser({avatarUrl: null})}
          onClose={removal.close}
        />
      )}
      <AttachmentComposer composer={composer} />
    </>
  );
}
