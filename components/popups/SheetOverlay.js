import {useEffect} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useTheme} from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACING} from '../../styles/metrics';
import {extendTestID} from '../extendTestID';
import {Column} from '../layout/Column';
import {IsInSheetContext} from './IsInSheetContext';
import {ModalView} from './ModalView';

const SLIDE_DISTANCE = 240;
const SLIDE_TIMING = {duration: 220, easing: Easing.out(Easing.cubic)};

/** Slides the panel of a `Sheet` in over a backdrop and keeps it above the keyboard. */
export function SheetOverlay({label, isFullHeight, onClose, testID, children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateY: (1 - progress.get()) * SLIDE_DISTANCE}],
  }));
  const panelStyle = {
    backgroundColor: colors.surfaceVariant,
    marginTop: insets.top + SPACING.xxl,
    marginLeft: insets.left,
    marginRight: insets.right,
    paddingBottom: insets.bottom,
  };

  useEffect(() => {
    progress.set(withTiming(1, SLIDE_TIMING));
  }, [progress]);

  return (
    <ModalView
      label={label}
      onClose={onClose}
      style={styles.overlay}
      testID={testID}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          {backgroundColor: colors.backdrop},
          fadeStyle,
        ]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.bottomAligned}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
          testID={extendTestID(testID, 'backdrop')}
        />
        <Column style={styles.bottomAligned}>
          <Animated.View
            style={[
              styles.panel,
              isFullHeight && styles.fullHeight,
              panelStyle,
              slideStyle,
            ]}>
            <IsInSheetContext value={true}>{children}</IsInSheetContext>
          </Animated.View>
        </Column>
      </KeyboardAvoidingView>
    </ModalView>
  );
}

const styles = StyleSheet.create({
  overlay: {overflow: 'hidden'},
  bottomAligned: {flex: 1, justifyContent: 'flex-end'},
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  // In a browser, removing a `flex` shorthand would also reset the panel's `flexShrink`.
  fullHeight: {flexGrow: 1, flexBasis: 0},
});
