import {Portal} from 'react-native-paper';
import {SheetContent} from './SheetContent';
import {SheetOverlay} from './SheetOverlay';

/** Renders the bottom sheet shell, whose children are mounted only while `isOpen`. */
export function Sheet({
  isOpen = true,
  title,
  onClose,
  isScrollable = true,
  testID,
  ...contentProps
}) {
  if (!isOpen) {
    return null;
  }

  return (
    <Portal>
      <SheetOverlay
        label={title}
        isFullHeight={!isScrollable}
        onClose={onClose}
        testID={testID}>
        <SheetContent
          title={title}
          isScrollable={isScrollable}
          onClose={onClose}
          testID={testID}
          {...contentProps}
        />
      </SheetOverlay>
    </Portal>
  );
}
