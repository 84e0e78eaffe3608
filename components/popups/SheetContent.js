import {ScrollView, StyleSheet, View} from 'react-native';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/metrics';
import {IconButton} from '../buttons/IconButton';
import {extendTestID} from '../extendTestID';
import {Row} from '../layout/Row';
import {AppText} from '../text/AppText';
import {LinkedText} from '../text/LinkedText';

/** Lays out the title, close button, body and footer of a `Sheet`. */
export function SheetContent({
  title,
  hasLinkedTitle = false,
  isScrollable,
  footer,
  onClose,
  testID,
  children,
}) {
  const Title = hasLinkedTitle ? LinkedText : AppText;

  return (
    <>
      <Row style={styles.header}>
        <Title
          variant="headline"
          role="heading"
          aria-level={2}
          numberOfLines={3}
          style={styles.title}>
          {title}
        </Title>
        <IconButton
          icon="close"
          label={translate('common.close')}
          onPress={onClose}
          testID={extendTestID(testID, 'closeButton')}
        />
      </Row>
      {isScrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && <View style={[styles.body, styles.footer]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'flex-start',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  title: {flex: 1, marginVertical: SPACING.sm},
  fill: {flex: 1},
  body: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
  footer: {gap: SPACING.sm},
});
