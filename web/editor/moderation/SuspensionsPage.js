import {Button} from '../../../components/buttons/Button';
import {usePopup} from '../../../components/popups/usePopup';
import {useModerationMutation} from '../../../data/editor/moderationQueues';
import {translate} from '../../../logic/localization/translate';
import {ConfirmationDialog} from '../layout/ConfirmationDialog';
import {PersonCard} from './PersonCard';
import {QueuePage} from './QueuePage';

export function SuspensionsPage() {
  const confirmation = usePopup();
  const mutation = useModerationMutation('liftSuspension');

  function renderSuspension({id, person, reason, createdAt}) {
    return (
      <PersonCard
        key={id}
        person={person}
        reason={reason}
        createdAt={createdAt}
        actions={
          <Button
            label={translate('editor.confirmations.lift.confirm')}
            variant="tonal"
            isCompact
            onPress={() => confirmation.open(id)}
          />
        }
      />
    );
  }

  return (
    <QueuePage
      section="Suspensions"
      functionName="listSuspensions"
      renderItem={renderSuspension}>
      {confirmation.isOpen && (
        <ConfirmationDialog
          textKey="lift"
          mutation={mutation}
          input={{memberId: confirmation.value}}
          onClose={confirmation.close}
        />
      )}
    </QueuePage>
  );
}
