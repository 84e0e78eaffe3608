import {Page} from '../../../components/layout/Page';
import {ConfirmationSheet} from '../../../components/popups/ConfirmationSheet';
import {usePopup} from '../../../components/popups/usePopup';
import {useSnackbar} from '../../../components/popups/useSnackbar';
import {EmptyState} from '../../../components/states/EmptyState';
import {Notice} from '../../../components/states/Notice';
import {
  useDeleteRevision,
  useRestoreRevision,
  useRevisions,
} from '../../../data/journalRevisions';
import {translate} from '../../../logic/localization/translate';
import {FirstPullGate} from '../../sync/FirstPullGate';
import {RevisionCard} from './RevisionCard';

export function RevisionsPage({navigation, route}) {
  const {data: revisions} = useRevisions(route.params.entryId);
  const {mutate: restoreRevision} = useRestoreRevision();
  const {mutate: deleteRevision} = useDeleteRevision();
  const {showSnackbar} = useSnackbar();
  const confirmation = usePopup();

  function handleRestored() {
    navigation.goBack();
    showSnackbar({message: translate('journal.revisions.restored')});
  }

  return (
    <Page
      title={translate('journal.revisions.title')}
      testID="journalRevisions.page">
      {revisions?.length > 0 && (
        <Notice
          tone="info"
          message={translate('journal.revisions.explanation')}
        />
      )}
      {revisions?.map((revision) => (
        <RevisionCard
          key={revision.id}
          revision={revision}
          onRestore={() =>
            restoreRevision(revision, {onSuccess: handleRestored})
          }
          onDelete={() => confirmation.open(revision)}
        />
      ))}
      {revisions?.length === 0 && (
        <FirstPullGate collection="journalRevisions">
          <EmptyState
            icon="history"
            title={translate('journal.revisions.emptyTitle')}
            message={translate('journal.revisions.emptyMessage')}
            actionLabel={translate('common.goBack')}
            actionVariant="tonal"
            onAction={navigation.goBack}
          />
        </FirstPullGate>
      )}
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        title={translate('journal.revisions.deleteTitle')}
        message={translate('journal.revisions.deleteMessage')}
        confirmLabel={translate('common.delete')}
        isDestructive
        onConfirm={() =>
          deleteRevision(confirmation.value, {onSettled: confirmation.close})
        }
        onClose={confirmation.close}
      />
    </Page>
  );
}
