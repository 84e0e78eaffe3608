import {StyleSheet, View} from 'react-native';
import {BAR_FONT_SCALE, SPACING} from '../../styles/metrics';
import {extendTestID} from '../extendTestID';
import {AppText} from '../text/AppText';
import {BackButton} from './BackButton';
import {Row} from './Row';

/** Renders the leading button, titles and actions of a `Page`. */
export function PageHeader({
  title,
  subtitle,
  isTabRoot,
  leading = isTabRoot ? 'none' : 'back',
  onBack,
  actions,
  headerContent,
  testID,
}) {
  const hasLeadingButton = leading !== 'none';
  if (!hasLeadingButton && !title && !headerContent && !actions) {
    return null;
  }

  return (
    <Row
      gap={0}
      style={[
        styles.header,
        isTabRoot && styles.tabRoot,
        !hasLeadingButton && styles.withoutLeadingButton,
      ]}>
      {hasLeadingButton && (
        <BackButton
          isClose={leading === 'close'}
          onBack={onBack}
          testID={extendTestID(testID, 'backButton')}
        />
      )}
      <View style={styles.titles}>
        {headerContent ?? (
          <View style={isTabRoot && styles.subtitleFirst}>
            {Boolean(title) && (
              <AppText
                variant={isTabRoot ? 'display' : 'title'}
                role="heading"
                style={styles.title}
                numberOfLines={isTabRoot ? 3 : 2}
                maxFontSizeMultiplier={BAR_FONT_SCALE}
                testID={extendTestID(testID, 'title')}>
                {title}
              </AppText>
            )}
            {Boolean(subtitle) && (
              <AppText
                variant={isTabRoot ? 'bodySmall' : 'caption'}
                color="onSurfaceVariant"
                numberOfLines={2}
                maxFontSizeMultiplier={BAR_FONT_SCALE}
                testID={extendTestID(testID, 'subtitle')}>
                {subtitle}
              </AppText>
            )}
          </View>
        )}
      </View>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  tabRoot: {paddingVertical: SPACING.sm},
  withoutLeadingButton: {paddingLeft: SPACING.xl},
  titles: {flex: 1, paddingRight: SPACING.sm},
  // numberOfLines clips to the line box, which Literata's descenders exceed.
  title: {paddingBottom: SPACING.xs, marginBottom: -SPACING.xs},
  subtitleFirst: {flexDirection: 'column-reverse', gap: 2},
});
