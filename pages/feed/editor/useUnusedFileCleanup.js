import {useEffect, useEffectEvent, useRef} from 'react';

import {removeAttachmentFiles} from '../../../data/media/attachments';
import {useSession} from '../../../data/session/SessionContext';
import {useServices} from '../../../services/ServicesContext';

/**
 * When the editor closes, deletes the files of each attachment that the saved
 * post lacks. Report each new attachment and each save to the returned functions.
 */
export function useUnusedFileCleanup(initialAttachments) {
  const {crashReporter} = useServices();
  const {mediaStore} = useSession();
  const knownAttachmentsRef = useRef(initialAttachments);
  // A promise, because the editor can close during a save.
  const savedAttachmentsRef = useRef(Promise.resolve(initialAttachments));

  const removeUnusedFiles = useEffectEvent(async () => {
    const savedIds = (await savedAttachmentsRef.current).map(({id}) => id);
    for (const attachment of knownAttachmentsRef.current) {
      if (!savedIds.includes(attachment.id)) {
        await removeAttachmentFiles(mediaStore, attachment).catch(
          crashReporter.recordError,
        );
      }
    }
  });
  useEffect(() => () => removeUnusedFiles(), []);

  return {
    trackAttachment(attachment) {
      knownAttachmentsRef.current = [
        ...knownAttachmentsRef.current,
        attachment,
      ];
    },
    trackSave(savePromise, attachments) {
      const previousPromise = savedAttachmentsRef.current;
      savedAttachmentsRef.current = savePromise.then(
        () => attachments,
        () => previousPromise,
      );
    },
  };
}
