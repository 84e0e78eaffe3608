import {FlashList} from '@shopify/flash-list';
import {getPagePadding} from '../layout/getPagePadding';
import {ListGap} from './ListGap';

/** Renders a `FlashList` with the padding and gap of a page. */
export function VirtualList({hasFloatingButton = false, ...listProps}) {
  return (
    <FlashList
      ItemSeparatorComponent={ListGap}
      contentContainerStyle={getPagePadding({hasFloatingButton})}
      keyboardShouldPersistTaps="handled"
      // Scroll anchoring would leave an item inserted at index 0 off screen.
      maintainVisibleContentPosition={{disabled: true}}
      {...listProps}
    />
  );
}
