import {ScrollView} from 'react-native';

import {getPagePadding} from '../../../components/layout/getPagePadding';
import {EmptyThread} from './EmptyThread';
import {ExchangeList} from './ExchangeList';

export function AssistantThread({assistant}) {
  const {status, thread, exchanges} = assistant;

  if (status && !thread.error && exchanges.length > 0) {
    return (
      <ExchangeList
        exchanges={exchanges}
        isLoadingOlder={thread.isPlaceholderData}
        onLoadOlder={thread.hasOlder ? thread.loadOlder : undefined}
      />
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={getPagePadding({hasFloatingButton: false})}>
      <EmptyThread assistant={assistant} />
    </ScrollView>
  );
}
