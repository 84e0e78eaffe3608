import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Row} from '../../../components/layout/Row';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {Sidebar} from './Sidebar';
import {useIsNarrow} from './useIsNarrow';

/** Lays out a screen of the editor. `section` is the route name that the sidebar marks. */
export function EditorPage({
  section,
  title,
  subtitle,
  actions,
  isScrollable = true,
  children,
}) {
  const {colors} = useTheme();
  const isNarrow = useIsNarrow();
  const paddingStyle = isNarrow ? styles.narrowPadding : styles.widePadding;

  return (
    <View
      style={[
        styles.fill,
        !isNarrow && styles.columns,
        {backgroundColor: colors.background},
      ]}>
      <Sidebar section={section} />
      <View role="main" style={styles.fill}>
        <Row isWrapping gap={SPACING.sm} style={[paddingStyle, styles.header]}>
          <View style={styles.titles}>
            <AppText
              variant={isNarrow ? 'headline' : 'display'}
              role="heading"
              numberOfLines={1}
              style={styles.title}>
              {title}
            </AppText>
            <AppText
              variant="bodySmall"
              color="onSurfaceVariant"
              aria-live="polite">
              {subtitle}
            </AppText>
          </View>
          {actions}
        </Row>
        {isScrollable ? (
          <ScrollView contentContainerStyle={[paddingStyle, styles.content]}>
            <OfflineBanner message={translate('editor.offline')} />
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, paddingStyle, styles.content]}>
            {children}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  columns: {flexDirection: 'row'},
  widePadding: {paddingHorizontal: SPACING.xxxl, paddingVertical: SPACING.xxl},
  narrowPadding: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  header: {paddingBottom: SPACING.lg},
  titles: {flexGrow: 1, flexShrink: 1, flexBasis: 220},
  // numberOfLines clips to the line box, which Literata's descenders exceed.
  title: {paddingBottom: SPACING.xs},
  content: {gap: SPACING.md, paddingTop: 0},
});
