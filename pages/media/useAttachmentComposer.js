import {useState} from 'react';
import {Keyboard} from 'react-native';

import {
  createAttachment,
  removeAttachmentFiles,
} from '../../data/media/attachments';
import {useSession} from '../../data/session/SessionContext';
import {getRefusalMessage} from '../../logic/localization/refusalMessage';
import {useServices} from '../../services/ServicesContext';
import {pauseVoiceNotes} from './voice/useVoicePlayback';

/** Holds the state of an `AttachmentComposer`, and calls `onAdd` for each new attachment. */
export function useAttachmentComposer({
  onAdd,
  scope = {type: 'private'},
  hasVideo = true,
  selectionLimit = 10,
}) {
  const services = useServices();
  const {mediaStore} = useSession();
  const [overlay, setOverlay] = useState(null);
  const [pendingCount, setPendingCount] = useState(0);
  const [failureMessages, setFailureMessages] = useState([]);

  function openOverlay(name) {
    Keyboard.dismiss();
    pauseVoiceNotes();
    setOverlay(name);
  }

  function reportFailure(error) {
    if (!error.details) {
      services.crashReporter.recordError(error);
    }
    Keyboard.dismiss();
    const details = error.details ?? {reason: 'file-failure'};
    const message = getRefusalMessage({details}, 'media');
    setFailureMessages((messages) => [...messages, message]);
  }

  async function addSource(source) {
    const attachment = await createAttachment({
      mediaStore,
      services,
      source,
      scope,
    });
    try {
      await onAdd(attachment);
    } catch (error) {
      await removeAttachmentFiles(mediaStore, attachment);
      throw error;
    }
  }

  async function addSources(sources) {
    setOverlay(null);
    setPendingCount((count) => count + sources.length);
    for (const source of sources) {
      await addSource(source).catch(reportFailure);
      setPendingCount((count) => count - 1);
    }
  }

  return {
    openMenu: () => openOverlay('menu'),
    openCamera: () => openOverlay('camera'),
    openRecorder: () => openOverlay('recorder'),
    openLibrary: () =>
      services.media
        .pickMedia({hasVideo, selectionLimit})
        .then(addSources, reportFailure),
    isPreparing: pendingCount > 0,
    overlay,
    hasVideo,
    cameraPosition: scope.type === 'profile' ? 'front' : 'back',
    failureMessages,
    addCapture: (source) => addSources([source]),
    closeOverlay: () => setOverlay(null),
    clearFailures: () => setFailureMessages([]),
  };
}
