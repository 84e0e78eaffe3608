import {useCallback, useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {VirtualList} from '../../../components/lists/VirtualList';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {DaySeparator} from './DaySeparator';
import {MessageRow} from './MessageRow';
import {UnreadSeparator} from './UnreadSeparator';

/** Within this fraction of its height from the end, the list follows new messages. */
const END_THRESHOLD = 0.3;
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
};

function isNearEnd({contentSize, contentOffset, layoutMeasurement: {height}}) {
  return (
    contentSize.height - contentOffset.y - height <= height * END_THRESHOLD
  );
}

/** Renders the rows of `thread`, a result of `useThread`, starting at the newest. */
export function MessageList({
  conversationId,
  thread,
  showsAuthors,
  onOpenActions,
}) {
  const {rows, hasOlder, loadOlder} = thread;
  const {shadows} = useTheme();
  const listRef = useRef(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const lastMessage = rows.at(-1)?.message;
  const sendingId = lastMessage?.status === 'sending' ? lastMessage.id : null;

  useEffect(() => {
    if (sendingId) {
      listRef.current.scrollToEnd({animated: true});
    }
  }, [sendingId]);

  // The keyboard and a growing composer shorten the list from below.
  function keepEndVisible() {
    if (isAtEnd) {
      listRef.current?.scrollToEnd({animated: false});
    }
  }

  const renderRow = useCallback(
    ({item: {type, createdAt, count, message, isRunStart, isRunEnd}}) => {
      if (type === 'day') {
        return <DaySeparator instant={createdAt} />;
      }
      if (type === 'unread') {
        return <UnreadSeparator count={count} />;
      }
      return (
        <MessageRow
          conversationId={conversationId}
          message={message}
          isRunStart={isRunStart}
          isRunEnd={isRunEnd}
          showsAuthors={showsAuthors}
          onOpenActions={onOpenActions}
        />
      );
    },
    [conversationId, showsAuthors, onOpenActions],
  );

  return (
    <View style={styles.fill} onLayout={keepEndVisible}>
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={({key}) => key}
        getItemType={({type, message}) => message?.attachment?.kind ?? type}
        renderItem={renderRow}
        ItemSeparatorComponent={null}
        ListHeaderComponent={
          hasOlder ? (
            <Button
              variant="text"
              isCompact
              label={translate('chat.loadOlder')}
              onPress={loadOlder}
            />
          ) : null
        }
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onStartReached={loadOlder}
        onStartReachedThreshold={0.1}
        onScroll={({nativeEvent}) => setIsAtEnd(isNearEnd(nativeEvent))}
        contentContainerStyle={styles.content}
        testID="chat.list"
      />
      {!isAtEnd && (
        <IconButton
          icon="chevron-down"
          variant="tonal"
          label={translate('chat.scrollToEnd')}
          onPress={() => listRef.current.scrollToEnd({animated: true})}
          style={[styles.endButton, shadows.floating]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {paddingHorizontal: SPACING.lg},
  endButton: {position: 'absolute', right: SPACING.lg, bottom: SPACING.md},
});
