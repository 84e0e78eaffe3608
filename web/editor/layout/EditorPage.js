import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';

import {Row} from '../../../components/layout/Row';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {AppText} from '../../../components/text/AppText';
import {translate} from '../../../logic/localization/translate';
import {SPACING} from '../../../styles/metrics';
import {Sidebar} from './Sidebar';

/** Lays out a desktop screen. `section` is the route name that the sidebar marks. */
export function EditorPage({
  section,
  title,
  subtitle,
  actions,
  isScrollable = true,
  children,
}) {
  const {colors} = useTheme();

  return (
    <ScrollView
      horizontal
      style={{backgroundColor: colors.background}}
      contentContainerStyle={styles.page}>
      <Sidebar section={section} />
      <View role="main" style={styles.fill}>
        <Row gap={SPACING.sm} style={styles.header}>
          <View style={styles.fill}>
            <AppText
              variant="display"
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
          <ScrollView contentContainerStyle={styles.content}>
            <OfflineBanner message={translate('editor.offline')} />
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, minWidth: 1080},
  fill: {flex: 1},
  header: {
    paddingHorizontal: SPACING.xxxl,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.lg,
  },
  // numberOfLines clips to the line box, which Literata's descenders exceed.
  title: {paddingBottom: SPACING.xs},
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxxl,
    paddingBottom: SPACING.xxl,
  },
});
