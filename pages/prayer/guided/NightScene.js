import {useIsFocused} from '@react-navigation/native';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {ThemeProvider} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {PageHeader} from '../../../components/layout/PageHeader';
import {
  useViewport,
  ViewportContext,
} from '../../../components/layout/viewport';
import {Landscape} from '../../../components/media/Landscape';
import {NIGHT_PALETTE} from '../../../styles/landscapePalettes';
import {SPACING} from '../../../styles/metrics';
import {nightSceneTheme} from '../../../styles/nightSceneTheme';

/**
 * Lays out a full-screen step that is dark in both appearances. The landscape
 * scrolls with `children`, so long text never overlaps it. A new `scrollKey`
 * resets the scroll offset.
 */
export function NightScene({actions, progress, footer, scrollKey, children}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const viewport = useViewport();

  return (
    <ThemeProvider theme={nightSceneTheme}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        ref={viewport.frameRef}
        style={[
          styles.scene,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
        testID="guidedPrayer.page">
        <PageHeader
          leading="close"
          actions={actions}
          testID="guidedPrayer.page"
        />
        {progress}
        <ScrollView
          key={scrollKey}
          {...viewport.scrollProps}
          bounces={false}
          contentContainerStyle={styles.scrollContent}>
          <View style={styles.body}>
            <ViewportContext value={viewport}>{children}</ViewportContext>
          </View>
          <View style={styles.landscape}>
            <Landscape isNight skyHeight={0} />
          </View>
        </ScrollView>
        <View
          style={[styles.footer, {paddingBottom: insets.bottom + SPACING.md}]}>
          {footer}
        </View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  scene: {flex: 1, backgroundColor: NIGHT_PALETTE.sky},
  scrollContent: {flexGrow: 1},
  body: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
  landscape: {width: '100%', aspectRatio: 390 / 240},
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: NIGHT_PALETTE.foreground,
  },
});
