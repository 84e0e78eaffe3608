import {Page} from '../../../components/layout/Page';
import {VirtualList} from '../../../components/lists/VirtualList';
import {usePopup} from '../../../components/popups/usePopup';
import {EmptyState} from '../../../components/states/EmptyState';
import {useGroupReports} from '../../../data/reports';
import {translate} from '../../../logic/localization/translate';
import {FunctionConfirmationSheet} from '../../sync/FunctionConfirmationSheet';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {ReportCard} from './ReportCard';

function getDecisionProps({report, action}) {
  const isRemoval = action === 'remove';
  const isBan = isRemoval && report.target.kind === 'person';
  return {
    textKey: `decisions.${isBan ? 'ban' : action}`,
    input: {reportId: report.id, action},
    isDestructive: isRemoval,
  };
}

export function ReportQueue({group}) {
  const reportsQuery = useGroupReports(group.id);
  const decision = usePopup();

  // A refusal can mean that another moderator changed the queue, so it reloads on every close.
  function closeDecision() {
    decision.close();
    reportsQuery.retry();
  }

  return (
    <Page
      title={translate('reports.queue.title')}
      subtitle={group.name}
      isScrollable={false}
      testID="reportQueue.page">
      <VirtualList
        data={reportsQuery.data ?? []}
        keyExtractor={({id}) => id}
        renderItem={({item: report}) => (
          <ReportCard
            report={report}
            onDecide={(action) => decision.open({report, action})}
          />
        )}
        ListEmptyComponent={
          <LiveQueryGate query={reportsQuery}>
            <EmptyState
              icon="shield-check-outline"
              title={translate('reports.queue.emptyTitle')}
              message={translate('reports.queue.emptyMessage')}
            />
          </LiveQueryGate>
        }
      />
      {decision.isOpen && (
        <FunctionConfirmationSheet
          feature="reports"
          functionName="resolveReport"
          {...getDecisionProps(decision.value)}
          onClose={closeDecision}
        />
      )}
    </Page>
  );
}
