import {ConfirmationSheet} from '../../components/popups/ConfirmationSheet';
import {Notice} from '../../components/states/Notice';
import {useSignOut} from '../../data/account';
import {useDrafts} from '../../data/drafts';
import {usePendingUploadCount} from '../../data/media/mediaHooks';
import {usePendingEntries} from '../../data/sync/syncHooks';
import {translate} from '../../logic/localization/translate';

/** Confirms sign-out and names what exists only on this device. Mount it only while open. */
export function SignOutSheet({onClose}) {
  const {mutate: signOut, isPending} = useSignOut();
  const changeCount = usePendingEntries().length;
  const uploadCount = usePendingUploadCount();
  const {data: drafts} = useDrafts();
  if (!drafts) {
    return null;
  }

  const losses = [
    {
      icon: 'cloud-off-outline',
      messageKey: 'account.signOut.changes',
      count: changeCount,
    },
    {
      icon: 'cloud-upload-outline',
      messageKey: 'media.signOutWarning',
      count: uploadCount,
    },
    {
      icon: 'pencil-outline',
      messageKey: 'account.signOut.drafts',
      count: drafts.length,
    },
  ].filter(({count}) => count > 0);
  const hasLosses = losses.length > 0;

  return (
    <ConfirmationSheet
      title={translate('account.signOut.title')}
      message={translate(
        hasLosses ? 'account.signOut.lossMessage' : 'account.signOut.message',
      )}
      confirmLabel={translate(
        hasLosses ? 'account.signOut.confirmLoss' : 'account.signOut.action',
      )}
      cancelLabel={translate('account.signOut.cancel')}
      isDestructive={hasLosses}
      isLoading={isPending}
      onConfirm={() => signOut()}
      onClose={onClose}
      testID="signOut">
      {losses.map(({icon, messageKey, count}) => (
        <Notice
          key={messageKey}
          icon={icon}
          message={translate(messageKey, {count})}
        />
      ))}
    </ConfirmationSheet>
  );
}
