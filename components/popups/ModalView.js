import {useEffect, useRef} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {ModalLayer} from './ModalLayer';
import {useModalId} from './modalStack';
import {useAndroidBack} from './useAndroidBack';

/** Fills a `Portal` with a dialog that Android Back and VoiceOver's escape gesture close. */
export function ModalView({label, onClose, ...viewProps}) {
  const modalId = useModalId();
  const viewRef = useRef(null);
  useAndroidBack(onClose);

  // In a browser, web/keyboard/dialogFocus.js moves the focus.
  useEffect(() => {
    if (Platform.OS !== 'web') {
      AccessibilityInfo.sendAccessibilityEvent(viewRef.current, 'focus');
    }
  }, []);

  return (
    <ModalLayer
      ref={viewRef}
      modalId={modalId}
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      {...viewProps}
    />
  );
}
