import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {AppText} from '../../components/text/AppText';
import {
  describeUnreadCount,
  formatUnreadCount,
} from '../../logic/chat/messageText';
import {FIXED_SHAPE_FONT_SCALE, RADIUS} from '../../styles/metrics';

/** Renders a conversation's unread count, or nothing for zero. */
export function UnreadBadge({unreadCount, isMuted = false}) {
  const {colors} = useTheme();
  const backgroundColor = isMuted ? colors.primaryContainer : colors.primary;
  if (unreadCount === 0) {
    return null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeUnreadCount(unreadCount)}
      style={[styles.badge, {backgroundColor}]}>
      <AppText
        variant="badge"
        align="center"
        color={isMuted ? 'onPrimaryContainer' : 'onPrimary'}
        maxFontSizeMultiplier={FIXED_SHAPE_FONT_SCALE}>
        {formatUnreadCount(unreadCount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
  },
});
