import {getSchema} from '@streamside/functions/domain/collections';

import {listLiveRecords} from './listLiveRecords';
import {startPuller} from './puller';

/** Resolves after the first page from the server is saved, after a failure, or after `timeoutMs`. */
async function pullPage({timeoutMs, ...options}) {
  let onChange;
  const firstChange = new Promise((resolve) => {
    onChange = resolve;
  });
  const puller = await startPuller({...options, onChange});
  const timer = setTimeout(onChange, timeoutMs);
  await firstChange;
  clearTimeout(timer);
  puller.stop();
}

/** Pulls one page of changes to each of `collections`, and leaves no listener. */
export async function pullOnce({collections, store, remoteStore, timeoutMs}) {
  const memberships = await listLiveRecords(store, 'groupMemberships');
  const sources = collections.flatMap((collection) =>
    getSchema(collection).scope === 'group'
      ? memberships.map(({id: groupId}) => ({collection, groupId}))
      : [{collection}],
  );
  await Promise.all(
    sources.map((source) =>
      pullPage({...source, store, remoteStore, timeoutMs}),
    ),
  );
}
