import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {getPagePadding} from '../layout/getPagePadding';
import {useViewport, ViewportContext} from '../layout/viewport';
import {ListGap} from './ListGap';

/** Renders a `FlashList` with the padding and gap of a page. */
export function VirtualList({
  hasFloatingButton = false,
  onScroll,
  ...listProps
}) {
  const viewport = useViewport();

  function handleScroll(event) {
    viewport.emitChange();
    onScroll?.(event);
  }

  return (
    <View ref={viewport.frameRef} style={styles.frame}>
      <ViewportContext value={viewport}>
        <FlashList
          ItemSeparatorComponent={ListGap}
          contentContainerStyle={getPagePadding({hasFloatingButton})}
          keyboardShouldPersistTaps="handled"
          // Scroll anchoring would leave an item inserted at index 0 off screen.
          maintainVisibleContentPosition={{disabled: true}}
          {...viewport.scrollProps}
          onScroll={handleScroll}
          onCommitLayoutEffect={viewport.emitChange}
          {...listProps}
        />
      </ViewportContext>
    </View>
  );
}

const styles = StyleSheet.create({frame: {flex: 1}});
