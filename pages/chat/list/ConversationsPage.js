import {keepPreviousData} from '@tanstack/react-query';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {FloatingButton} from '../../../components/buttons/FloatingButton';
import {Page} from '../../../components/layout/Page';
import {SectionedList} from '../../../components/lists/SectionedList';
import {EmptyState} from '../../../components/states/EmptyState';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {CONVERSATION_PAGE_SIZE} from '../../../data/chat/conversationCache';
import {useConversationSummaries} from '../../../data/chat/conversationSummaries';
import {useConversationSync} from '../../../data/chat/useConversationSync';
import {FULL_RANGE} from '../../../logic/chat/conversationRange';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {LiveQueryGate} from '../../sync/LiveQueryGate';
import {ConversationRow} from './ConversationRow';

export function ConversationsPage({navigation}) {
  const [maxCount, setMaxCount] = useState(CONVERSATION_PAGE_SIZE);
  const query = useConversationSync({
    range: FULL_RANGE,
    maxCount,
    placeholderData: keepPreviousData,
  });
  const summaries =
    useConversationSummaries(query.data)?.filter(({peerId}) => peerId) ?? [];
  const hasRows = summaries.length > 0;

  function openNewMessage() {
    navigation.navigate('NewMessage');
  }

  return (
    <Page
      title={translate('chat.list.title')}
      isScrollable={false}
      floatingButton={
        hasRows && (
          <FloatingButton
            icon="pencil-outline"
            label={translate('chat.list.new')}
            onPress={openNewMessage}
          />
        )
      }
      testID="conversations.page">
      <SectionedList
        sections={[{items: summaries}]}
        getKey={({id}) => id}
        renderRow={(summary) => <ConversationRow summary={summary} />}
        ListHeaderComponent={
          hasRows ? (
            <OfflineBanner
              message={translate('chat.list.offlineBanner')}
              style={styles.banner}
            />
          ) : null
        }
        ListEmptyComponent={
          <LiveQueryGate query={query}>
            <EmptyState
              icon="chat-outline"
              title={translate('chat.list.emptyTitle')}
              message={translate('chat.list.emptyMessage')}
              actionLabel={translate('chat.list.new')}
              onAction={openNewMessage}
            />
          </LiveQueryGate>
        }
        onEndReached={() =>
          query.data?.length === maxCount &&
          setMaxCount(maxCount + CONVERSATION_PAGE_SIZE)
        }
        hasFloatingButton
      />
    </Page>
  );
}

const styles = StyleSheet.create({banner: {marginBottom: SPACING.md}});
