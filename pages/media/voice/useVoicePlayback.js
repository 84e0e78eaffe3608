import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';

import {useSession} from '../../../data/session/SessionContext';
import {createEmitter} from '../../../logic/events/emitter';
import {useServices} from '../../../services/ServicesContext';

const pauseRequests = createEmitter();

/** Pauses the voice note that is playing, before another sound starts. */
export function pauseVoiceNotes() {
  pauseRequests.emit();
}

/** Plays a voice note, whose file is fetched on a press. Leaving the page pauses it. */
export function useVoicePlayback({storagePath}) {
  const {media} = useServices();
  const {mediaStore} = useSession();
  // `{startSec}` while playing. A new object restarts playback at that position.
  const [request, setRequest] = useState(null);
  const [uri, setUri] = useState(null);
  const [positionSec, setPositionSec] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const pausePlayback = useCallback(() => setRequest(null), []);
  const handleError = useCallback(() => {
    setRequest(null);
    setHasFailed(true);
  }, []);

  useEffect(() => pauseRequests.subscribe(pausePlayback), [pausePlayback]);
  useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));
  useEffect(() => {
    if (!request || !uri) {
      return undefined;
    }
    return media.startPlayback({
      uri,
      startSec: request.startSec,
      onProgress: setPositionSec,
      onError: handleError,
      onEnd() {
        setRequest(null);
        setPositionSec(0);
      },
    });
  }, [media, request, uri, handleError]);

  return {
    isPlaying: Boolean(request),
    isLoading: Boolean(request) && !uri,
    hasFailed,
    positionSec,
    pausePlayback,
    startPlayback() {
      pauseVoiceNotes();
      setHasFailed(false);
      setRequest({startSec: positionSec});
      mediaStore.getUrl(storagePath).then(setUri, handleError);
    },
    seekPlayback(startSec) {
      setPositionSec(startSec);
      setRequest((current) => current && {startSec});
    },
  };
}
