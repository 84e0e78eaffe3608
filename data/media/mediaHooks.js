import {MINUTE_MS} from '@streamside/functions/domain/durations';
import {
  listStoragePaths,
  parseStoragePath,
} from '@streamside/functions/domain/media';
import {useQuery} from '@tanstack/react-query';
import {useCallback, useSyncExternalStore} from 'react';

import {summarizeUploads} from '../../logic/media/uploadStatus';
import {useServices} from '../../services/ServicesContext';
import {useIsOnline} from '../../services/useIsOnline';
import {useSession} from '../session/SessionContext';
import {getRetryDelayMs} from '../sync/backoff';
import {readPhoto} from './attachments';

/** Half the lifetime of a signed download URL. */
const URL_STALE_MS = 30 * MINUTE_MS;

/**
 * Returns `{url, isUnavailable, retry}`. An unavailable file is requested again
 * with backoff, because another device may still be uploading it.
 */
export function useMediaUrl(storagePath) {
  const {userId, mediaStore} = useSession();
  const isOnline = useIsOnline();
  const {data, errorUpdateCount, refetch} = useQuery({
    queryKey: ['mediaUrl', userId, storagePath],
    queryFn: () => mediaStore.getUrl(storagePath),
    enabled: Boolean(storagePath),
    staleTime: URL_STALE_MS,
    retry: false,
    refetchOnWindowFocus: false,
    refetchInterval: ({state}) =>
      isOnline &&
      state.status === 'error' &&
      getRetryDelayMs(state.errorUpdateCount),
  });
  return {
    url: data,
    isUnavailable: !data && errorUpdateCount > 0,
    retry: refetch,
  };
}

/** Returns the `status` and `percentage` of the unfinished uploads of `attachments`. */
export function useUploadSummary(attachments) {
  const {mediaStore} = useSession();
  const getSummary = () =>
    summarizeUploads(
      mediaStore.listUploads(attachments.flatMap(listStoragePaths)),
    );
  return {
    status: useSyncExternalStore(
      mediaStore.subscribe,
      () => getSummary()?.status,
    ),
    percentage: useSyncExternalStore(
      mediaStore.subscribe,
      () => getSummary()?.percentage,
    ),
  };
}

/** Returns how many attachments exist only on this device. A video and its poster are one. */
export function usePendingUploadCount() {
  const {mediaStore} = useSession();
  return useSyncExternalStore(mediaStore.subscribe, () => {
    const ids = mediaStore
      .listUploads()
      .map(({storagePath}) => parseStoragePath(storagePath).id);
    return new Set(ids).size;
  });
}

export function usePhotoReader() {
  const {mediaStore} = useSession();
  const services = useServices();
  return useCallback(
    (attachment, maxDimension) =>
      readPhoto({mediaStore, services, attachment, maxDimension}),
    [mediaStore, services],
  );
}
