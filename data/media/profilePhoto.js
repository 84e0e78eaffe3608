import {useServices} from '../../services/ServicesContext';
import {useSession} from '../session/SessionContext';
import {useStoreMutation} from '../sync/storeHooks';

/**
 * Returns a mutation that sets the user's `avatarUrl` and removes the photo that
 * it replaces. The field holds a storage path, because signed URLs expire.
 */
export function useSetProfilePhoto() {
  const {crashReporter} = useServices();
  const {userId, mediaStore} = useSession();
  return useStoreMutation(async (store, avatarUrl) => {
    const {avatarUrl: previousPath} = await store.getRecord('users', userId);
    await store.saveRecord('users', userId, {avatarUrl});
    if (previousPath) {
      // The save has succeeded, so this must not fail the mutation.
      await mediaStore.remove(previousPath).catch(crashReporter.recordError);
    }
  });
}
