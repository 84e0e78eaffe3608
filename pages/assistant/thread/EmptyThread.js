import {useNavigation} from '@react-navigation/native';

import {EmptyState} from '../../../components/states/EmptyState';
import {translate} from '../../../logic/localization/translate';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {HelpPrompt} from '../help/HelpPrompt';
import {Suggestions} from './Suggestions';

/** Renders the suggestions, or the state that prevents asking. */
export function EmptyThread({
  assistant: {statusQuery, status, thread, mode, setText},
}) {
  const navigation = useNavigation();

  if (status && !status.isAvailable) {
    return (
      <EmptyState
        icon="creation-outline"
        title={translate('assistant.unavailable.title')}
        message={translate('assistant.unavailable.message')}
        actionLabel={translate('assistant.unavailable.action')}
        onAction={() => navigation.navigate('Reader')}>
        <HelpPrompt />
      </EmptyState>
    );
  }
  const query = status
    ? thread
    : {error: statusQuery.error, retry: statusQuery.refetch};
  return (
    <LiveQueryGate
      query={query}
      offlineMessage={translate('assistant.offline')}>
      <Suggestions
        mode={mode}
        canAsk={status?.remainingCount > 0}
        onSelect={setText}
      />
    </LiveQueryGate>
  );
}
