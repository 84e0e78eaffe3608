import {Modal, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Button} from '../../../components/buttons/Button';
import {Row} from '../../../components/layout/Row';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {RADIUS, SPACING} from '../../../styles/metrics';

/** The desktop counterpart of `Sheet`. Render it only while it is open. */
export function Dialog({
  title,
  message,
  actions,
  width = 460,
  onClose,
  children,
}) {
  const {colors, shadows} = useTheme();

  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <View style={[styles.backdrop, {backgroundColor: colors.backdrop}]}>
        <View
          style={[
            styles.panel,
            shadows.floating,
            {width, backgroundColor: colors.surface},
          ]}>
          <AppText variant="headline" role="heading" aria-level={2}>
            {title}
          </AppText>
          <AppText color="onSurfaceVariant">{message}</AppText>
          {children}
          <Row
            isWrapping
            gap={SPACING.sm}
            justify="flex-end"
            style={styles.actions}>
            <Button
              label={translate('common.cancel')}
              variant="text"
              isCompact
              onPress={onClose}
            />
            {actions}
          </Row>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
  panel: {
    maxWidth: '100%',
    maxHeight: '100%',
    gap: SPACING.md,
    padding: SPACING.xxl,
    borderRadius: RADIUS.sheet,
  },
  actions: {marginTop: SPACING.sm},
});
