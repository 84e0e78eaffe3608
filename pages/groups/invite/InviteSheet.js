import {
  createInviteLink,
  formatInviteCode,
} from '@streamside/functions/domain/inviteCodes';

import {Button} from '../../../components/buttons/Button';
import {Sheet} from '../../../components/popups/Sheet';
import {Skeleton} from '../../../components/states/Skeleton';
import {AppText} from '../../../components/text/AppText';
import {useShareMessage} from '../../../components/useShareMessage';
import {useGroup} from '../../../data/groups';
import {translate} from '../../../logic/localization/translate';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {InviteCard} from './InviteCard';

/** Render it only while it is open. */
export function InviteSheet({group, onClose}) {
  const groupQuery = useGroup(group.id);
  const inviteCode = groupQuery.data?.inviteCode;
  const shareMessage = useShareMessage();

  function shareInvitation() {
    shareMessage({
      message: translate('groups.invite.shareMessage', {
        groupName: group.name,
        link: createInviteLink(inviteCode),
        code: formatInviteCode(inviteCode),
      }),
      copiedMessage: translate('groups.invite.invitationCopied'),
    });
    onClose();
  }

  return (
    <Sheet
      title={translate('groups.invite.title')}
      footer={
        inviteCode && (
          <Button
            label={translate('groups.invite.share')}
            icon="share-variant-outline"
            onPress={shareInvitation}
          />
        )
      }
      onClose={onClose}
      testID="invite">
      <AppText color="onSurfaceVariant">
        {translate(
          group.parentId
            ? 'groups.invite.subgroupMessage'
            : 'groups.invite.message',
          {groupName: group.name},
        )}
      </AppText>
      <LiveQueryGate query={groupQuery} skeleton={<Skeleton height={320} />}>
        {inviteCode && <InviteCard key={inviteCode} inviteCode={inviteCode} />}
      </LiveQueryGate>
    </Sheet>
  );
}
