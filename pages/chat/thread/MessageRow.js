import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {useSession} from '../../../data/session/SessionContext';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {HiddenContentNotice} from '../../feed/HiddenContentNotice';
import {ProfileAvatar} from '../../profiles/ProfileAvatar';
import {MediaBubble} from './MediaBubble';
import {MessageStatus} from './MessageStatus';
import {RunHeading} from './RunHeading';
import {TextBubble} from './TextBubble';

const AVATAR_SIZE = 32;

export const MessageRow = memo(function MessageRowContent({
  conversationId,
  message,
  isRunStart,
  isRunEnd,
  showsAuthors,
  onOpenActions,
}) {
  const isOwn = message.authorId === useSession().userId;
  const showsAuthor = showsAuthors && !isOwn;
  const Bubble = message.attachment ? MediaBubble : TextBubble;
  // An ID rather than a flag, because the list recycles this component.
  const [revealedId, setRevealedId] = useState(null);

  if (message.isHidden && revealedId !== message.id) {
    return (
      <View style={styles.hiddenRow}>
        <HiddenContentNotice
          message={translate('chat.hiddenMessage')}
          onReview={() => setRevealedId(message.id)}
        />
      </View>
    );
  }
  return (
    <View
      style={[
        styles.row,
        isOwn && styles.ownRow,
        showsAuthor && styles.rowWithAvatar,
      ]}
      testID={`chat.message.${message.id}`}>
      {(isRunStart || message.isHidden) && (
        <RunHeading message={message} showsAuthor={showsAuthor} />
      )}
      <Bubble
        conversationId={conversationId}
        message={message}
        isOwn={isOwn}
        onOpenActions={() => onOpenActions(message)}
      />
      {message.status && <MessageStatus message={message} />}
      {showsAuthor && isRunEnd && (
        <View style={styles.avatar}>
          <ProfileAvatar userId={message.authorId} size={AVATAR_SIZE} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingBottom: SPACING.xs},
  hiddenRow: {paddingVertical: SPACING.xs},
  ownRow: {alignItems: 'flex-end'},
  rowWithAvatar: {paddingLeft: AVATAR_SIZE + SPACING.sm},
  avatar: {position: 'absolute', left: 0, bottom: SPACING.xs},
});
