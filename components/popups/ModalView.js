import {useEffect, useRef} from 'react';
import {useServices} from '../../services/ServicesContext';
import {ModalLayer} from './ModalLayer';
import {useModalId} from './modalStack';
import {useAndroidBack} from './useAndroidBack';

/** Fills a `Portal` with a dialog that Android Back and VoiceOver's escape gesture close. */
export function ModalView({label, onClose, ...viewProps}) {
  const {screenReader} = useServices();
  const modalId = useModalId();
  const viewRef = useRef(null);
  useAndroidBack(onClose);

  useEffect(() => {
    screenReader.focusDialog(viewRef.current);
  }, [screenReader]);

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
