import {isModerator} from '@streamside/functions/domain/groups';

import {FloatingButton} from '../../../components/buttons/FloatingButton';
import {Page} from '../../../components/layout/Page';
import {ListCard} from '../../../components/lists/ListCard';
import {ActionSheet} from '../../../components/popups/ActionSheet';
import {usePopup} from '../../../components/popups/usePopup';
import {EmptyState} from '../../../components/states/EmptyState';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {AppText} from '../../../components/text/AppText';
import {useGroupReminderEntries} from '../../../data/groupReminders';
import {translate} from '../../../logic/localization/translate';
import {MutedKindNotice} from '../../notifications/MutedKindNotice';
import {PermissionNotice} from '../../notifications/PermissionNotice';
import {FirstPullGate} from '../../sync/FirstPullGate';
import {FunctionConfirmationSheet} from '../../sync/FunctionConfirmationSheet';
import {createEditAction, createRemoveAction} from '../contentActions';
import {GroupReminderEditor} from './GroupReminderEditor';
import {GroupReminderRow} from './GroupReminderRow';

export function GroupReminderList({group}) {
  const entries = useGroupReminderEntries(group.id);
  const menu = usePopup();
  const editor = usePopup();
  const removal = usePopup();
  const canEdit = isModerator(group.role);
  const deleteKey = 'reminders.delete';

  return (
    <Page
      title={translate('feed.reminders.title')}
      subtitle={group.name}
      floatingButton={
        canEdit && (
          <FloatingButton
            icon="plus"
            label={translate('reminders.add')}
            onPress={() => editor.open()}
          />
        )
      }
      testID="groupReminders.page">
      <OfflineBanner message={translate('feed.reminders.offline')} />
      {entries?.length > 0 && (
        <>
          <PermissionNotice />
          <MutedKindNotice field="notifiesReminders" />
          <ListCard>
            {entries.map((entry) => (
              <GroupReminderRow
                key={entry.reminder.id}
                entry={entry}
                onPress={canEdit ? () => menu.open(entry.reminder) : undefined}
              />
            ))}
          </ListCard>
          <AppText variant="caption" align="center">
            {translate('feed.reminders.footnote')}
          </AppText>
        </>
      )}
      {entries?.length === 0 && (
        <FirstPullGate collection="groupReminders" groupId={group.id}>
          <EmptyState
            icon="calendar-outline"
            title={translate('feed.reminders.emptyTitle')}
            message={translate(
              canEdit
                ? 'feed.reminders.emptyForModerator'
                : 'feed.reminders.emptyForMember',
            )}
          />
        </FirstPullGate>
      )}
      {menu.isOpen && (
        <ActionSheet
          title={menu.value.title}
          actions={[
            createEditAction(() => editor.open(menu.value)),
            createRemoveAction(deleteKey, () =>
              removal.open(menu.value.documentId),
            ),
          ]}
          onClose={menu.close}
        />
      )}
      {editor.isOpen && (
        <GroupReminderEditor
          groupId={group.id}
          reminder={editor.value}
          onClose={editor.close}
        />
      )}
      {removal.isOpen && (
        <FunctionConfirmationSheet
          feature="feed"
          functionName="removeGroupReminder"
          textKey={deleteKey}
          isDestructive
          testID="removalSheet"
          input={{groupId: group.id, reminderId: removal.value}}
          onClose={removal.close}
        />
      )}
    </Page>
  );
}
