import {Button} from '../../../components/buttons/Button';
import {usePopup} from '../../../components/popups/usePopup';
import {AppText} from '../../../components/text/AppText';
import {useModerationMutation} from '../../../data/editor/moderationQueues';
import {translate} from '../../../logic/localization/translate';
import {ReportedContent} from '../../../pages/reports/queue/ReportedContent';
import {ConfirmationDialog} from '../layout/ConfirmationDialog';
import {PersonCard} from './PersonCard';
import {QueuePage} from './QueuePage';

const ACTION_VARIANTS = {
  dismiss: 'tonal',
  remove: 'outlined',
  suspend: 'destructiveText',
};
const REMOVAL_TEXT_KEYS = {person: 'resetProfile', prayer: 'unshare'};

function getTextKey({report, action}) {
  return action === 'remove'
    ? (REMOVAL_TEXT_KEYS[report.kind] ?? action)
    : action;
}

export function ReportsPage() {
  const decision = usePopup();
  const mutation = useModerationMutation('resolveOperatorReport');

  function renderReport(report) {
    const {id, kind, person, reason, note, createdAt} = report;
    return (
      <PersonCard
        key={id}
        person={person}
        fallbackName={
          kind === 'assistantReply'
            ? translate('editor.reports.assistant')
            : undefined
        }
        caption={translate(`reports.kinds.${kind}.caption`)}
        reason={reason}
        createdAt={createdAt}
        actions={report.actions.map((action) => (
          <Button
            key={action}
            label={translate(
              `editor.confirmations.${getTextKey({report, action})}.confirm`,
            )}
            variant={ACTION_VARIANTS[action]}
            isCompact
            onPress={() => decision.open({report, action})}
          />
        ))}>
        <ReportedContent report={report} />
        {note !== '' && (
          <AppText variant="note" color="onSurfaceVariant" selectable>
            {`${translate('reports.queue.note')} ${note}`}
          </AppText>
        )}
      </PersonCard>
    );
  }

  return (
    <QueuePage
      section="Reports"
      functionName="listOperatorReports"
      renderItem={renderReport}>
      {decision.isOpen && (
        <ConfirmationDialog
          textKey={getTextKey(decision.value)}
          mutation={mutation}
          input={{
            reportId: decision.value.report.id,
            action: decision.value.action,
          }}
          isDestructive={decision.value.action !== 'dismiss'}
          onClose={decision.close}
        />
      )}
    </QueuePage>
  );
}
