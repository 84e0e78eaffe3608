import {Button} from '../../../components/buttons/Button';
import {Chip} from '../../../components/buttons/Chip';
import {IconTile} from '../../../components/media/IconTile';
import {RefusalNotice} from '../../../components/states/RefusalNotice';
import {AppText} from '../../../components/text/AppText';
import {useModerationMutation} from '../../../data/editor/moderationQueues';
import {translate} from '../../../logic/localization/translate';
import {QueueCard} from './QueueCard';

export function InquiryCard({inquiry}) {
  const {
    id,
    organizationName,
    contactName,
    email,
    accountEmail,
    size,
    message,
    isHandled,
  } = inquiry;
  const mutation = useModerationMutation('markInquiry');

  return (
    <QueueCard
      leading={<IconTile icon="church-outline" size={44} />}
      title={organizationName}
      details={[contactName, email]}
      tag={
        <Chip
          icon="account-group-outline"
          label={translate(`editor.inquiries.sizes.${size}`)}
        />
      }
      createdAt={inquiry.createdAt}
      actions={
        <>
          <Button
            label={translate('editor.inquiries.reply')}
            isCompact
            onPress={() =>
              window.location.assign(`mailto:${encodeURIComponent(email)}`)
            }
          />
          <Button
            label={translate(
              isHandled
                ? 'editor.inquiries.reopen'
                : 'editor.inquiries.markHandled',
            )}
            variant="tonal"
            isCompact
            isLoading={mutation.isPending}
            onPress={() =>
              mutation.mutate({inquiryId: id, isHandled: !isHandled})
            }
          />
        </>
      }>
      {message !== '' && (
        <AppText variant="writing" selectable>
          {message}
        </AppText>
      )}
      {accountEmail && (
        <AppText variant="caption" selectable>
          {translate('editor.inquiries.account', {accountEmail})}
        </AppText>
      )}
      <RefusalNotice error={mutation.error} feature="editor" />
    </QueueCard>
  );
}
