import {StyleSheet} from 'react-native';
import {SPACING} from '../../styles/metrics';
import {Button} from '../buttons/Button';
import {extendTestID} from '../extendTestID';
import {Card} from '../layout/Card';
import {IconTile} from '../media/IconTile';
import {AppText} from '../text/AppText';

/** Renders a card with an icon, a headline, a sentence, optional children and one action. */
export function EmptyState({
  icon = 'sprout-outline',
  color,
  title,
  message,
  actionLabel,
  actionIcon,
  actionVariant,
  onAction,
  style,
  testID,
  children,
}) {
  return (
    <Card style={[styles.card, style]} testID={testID}>
      <IconTile
        icon={icon}
        color={color}
        size={72}
        isRound
        style={styles.icon}
      />
      <AppText variant="headline" align="center" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText variant="bodySmall" color="onSurfaceVariant" align="center">
        {message}
      </AppText>
      {children}
      {onAction && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          variant={actionVariant}
          onPress={() => onAction()}
          style={!children && styles.action}
          testID={extendTestID(testID, 'action')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.xl},
  icon: {alignSelf: 'center', marginBottom: SPACING.xs},
  action: {marginTop: SPACING.sm},
});
