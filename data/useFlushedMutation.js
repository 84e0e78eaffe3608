import {useSession} from './session/SessionContext';
import {useStoreMutation} from './sync/storeHooks';

/** Returns a mutation whose change is pushed without the delay that batches typing. */
export function useFlushedMutation(writeData) {
  const {sync} = useSession();
  return useStoreMutation(async (store, variables) => {
    await writeData(store, variables);
    sync.flushQueue();
  });
}
