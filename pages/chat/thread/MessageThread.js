import {useCallback} from 'react';
import {Keyboard, StyleSheet} from 'react-native';

import {usePopup} from '../../../components/popups/usePopup';
import {EmptyState} from '../../../components/states/EmptyState';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {MaxFontScaleContext} from '../../../components/text/MaxFontScaleContext';
import {translate} from '../../../logic/localization/translate';
import {BAR_FONT_SCALE, SPACING} from '../../../styles/metrics';
import {MessageActions} from './MessageActions';
import {MessageList} from './MessageList';
import {ThreadPlaceholder} from './ThreadPlaceholder';
import {useThread} from './useThread';

export function MessageThread({
  conversation,
  group,
  readAt,
  emptyMessage,
  onReply,
}) {
  const thread = useThread({conversation, role: group?.role, readAt});
  const menu = usePopup();
  const isEmpty = thread.rows.length === 0 && !thread.hasOlder;
  const {open: openMenu} = menu;
  const openActions = useCallback(
    (message) => {
      Keyboard.dismiss();
      openMenu(message);
    },
    [openMenu],
  );

  if (thread.error || !thread.data) {
    return <ThreadPlaceholder query={thread} />;
  }
  return (
    <>
      <MaxFontScaleContext value={BAR_FONT_SCALE}>
        <OfflineBanner
          message={translate('chat.offlineBanner')}
          style={styles.banner}
        />
      </MaxFontScaleContext>
      {isEmpty ? (
        <ThreadPlaceholder query={thread}>
          <EmptyState
            icon="chat-outline"
            title={translate('chat.emptyTitle')}
            message={emptyMessage}
          />
        </ThreadPlaceholder>
      ) : (
        <MessageList
          conversationId={conversation.id}
          thread={thread}
          showsAuthors={Boolean(group)}
          onOpenActions={openActions}
        />
      )}
      <MessageActions
        conversationId={conversation.id}
        groupRole={group?.role}
        menu={menu}
        onReply={onReply}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: SPACING.lg, marginVertical: SPACING.xs},
});
