import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING, TAB_BAR_HEIGHT} from '../../styles/metrics';
import {useSnackbarOffset} from '../popups/useSnackbarOffset';

/** Pins the actions of a `Page` above the home bar and the keyboard. */
export function PageFooter({height, hasTabBar, onHeightChange, children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = hasTabBar ? TAB_BAR_HEIGHT : 0;
  useSnackbarOffset(height);

  return (
    <KeyboardStickyView offset={{opened: insets.bottom + tabBarHeight}}>
      <View
        onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
        style={[styles.footer, {backgroundColor: colors.background}]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
