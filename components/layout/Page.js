import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';
import {useTheme} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../styles/metrics';
import {extendTestID} from '../extendTestID';
import {PageFooter} from './PageFooter';
import {PageHeader} from './PageHeader';
import {getPagePadding} from './getPagePadding';
import {useViewport, ViewportContext} from './viewport';

/** Lays out a screen: safe areas, header, keyboard-aware body and footer. */
export function Page({
  isTabRoot = false,
  hasTabBar = isTabRoot,
  isScrollable = true,
  isBodyFocusable = false,
  footer,
  floatingButton,
  contentStyle,
  scrollRef,
  testID,
  children,
  ...headerProps
}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const viewport = useViewport();
  const [footerHeight, setFooterHeight] = useState(0);
  const keyboardOffset = footer ? footerHeight : 0;
  const pageStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View
      ref={viewport.frameRef}
      style={[styles.fill, pageStyle]}
      testID={testID}>
      <PageHeader isTabRoot={isTabRoot} testID={testID} {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          tabIndex={isBodyFocusable ? 0 : undefined}
          {...viewport.scrollProps}
          bottomOffset={keyboardOffset + SPACING.xxxl}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            getPagePadding({hasFloatingButton: Boolean(floatingButton)}),
            contentStyle,
          ]}
          testID={extendTestID(testID, 'scrollView')}>
          <ViewportContext value={viewport}>{children}</ViewportContext>
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={keyboardOffset}
          style={styles.fill}>
          <View style={[styles.fill, contentStyle]}>{children}</View>
        </KeyboardAvoidingView>
      )}
      {floatingButton && <View>{floatingButton}</View>}
      {footer && (
        <PageFooter
          height={footerHeight}
          hasTabBar={hasTabBar}
          onHeightChange={setFooterHeight}>
          {footer}
        </PageFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  content: {flexGrow: 1, gap: SPACING.md},
});
