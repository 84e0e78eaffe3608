import {useEffect, useId, useSyncExternalStore} from 'react';
import {createEmitter} from '../../logic/events/emitter';

const {emit, subscribe} = createEmitter();
let openModalIds = [];

function setOpenModalIds(modalIds) {
  openModalIds = modalIds;
  emit();
}

/** Keeps the calling component on the stack of open modals while it is mounted, and returns its ID. */
export function useModalId() {
  const modalId = useId();

  useEffect(() => {
    setOpenModalIds([...openModalIds, modalId]);
    return () => setOpenModalIds(openModalIds.filter((id) => id !== modalId));
  }, [modalId]);

  return modalId;
}

/** Returns whether a modal is open above the modal `modalId` or, without it, above the pages. */
export function useIsCovered(modalId) {
  return useSyncExternalStore(
    subscribe,
    () => openModalIds.length > 0 && openModalIds.at(-1) !== modalId,
  );
}
