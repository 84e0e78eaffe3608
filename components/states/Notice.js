import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {RADIUS, SPACING, TOUCH_TARGET} from '../../styles/metrics';
import {AppPressable} from '../buttons/AppPressable';
import {extendTestID} from '../extendTestID';
import {Row} from '../layout/Row';
import {AppIcon} from '../media/AppIcon';
import {AppText} from '../text/AppText';

const TONES = {
  accent: {
    background: 'accentContainer',
    content: 'accent',
    defaultIcon: 'leaf',
  },
  info: {
    background: 'primaryContainer',
    content: 'onPrimaryContainer',
    defaultIcon: 'information-outline',
  },
  error: {
    background: 'errorContainer',
    content: 'onErrorContainer',
    defaultIcon: 'alert-circle-outline',
    role: 'alert',
  },
};

/** Renders a tinted message with an icon and an optional action link. */
export function Notice({
  tone = 'accent',
  icon,
  title,
  message,
  actionLabel,
  onAction,
  style,
  testID,
  children,
}) {
  const {colors} = useTheme();
  const {background, content, defaultIcon, role} = TONES[tone];

  return (
    <Row
      style={[styles.notice, {backgroundColor: colors[background]}, style]}
      testID={testID}>
      <AppIcon name={icon ?? defaultIcon} size={20} color={content} />
      <View style={styles.content}>
        {Boolean(title || message) && (
          <AppText
            variant="note"
            color={content}
            role={role}
            aria-live="polite">
            {Boolean(title) && (
              <AppText
                variant="noteStrong"
                color={content}>{`${title} `}</AppText>
            )}
            {message}
          </AppText>
        )}
        {children}
        {onAction && (
          <AppPressable
            aria-label={actionLabel}
            onPress={() => onAction()}
            style={styles.action}
            testID={extendTestID(testID, 'action')}>
            <AppText
              variant="noteStrong"
              color={content}
              style={styles.actionLabel}>
              {actionLabel}
            </AppText>
            <AppIcon name="arrow-right" size={16} color={content} />
          </AppPressable>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  content: {flex: 1},
  action: {
    minHeight: TOUCH_TARGET,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.md,
    paddingVertical: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  actionLabel: {flexShrink: 1},
});
