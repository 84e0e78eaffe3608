import {summarizeSync} from '../../../logic/account/syncStatus';

const QUEUED = {isRefused: false};
const REFUSED = {isRefused: true};

test.each([
  ['synced', 0, [], true],
  ['offline', 0, [], false],
  ['pending', 2, [QUEUED, QUEUED], false],
  ['refused', 1, [QUEUED, REFUSED], true],
])(
  'summarizeSync returns %s with count %i',
  (status, count, pendingEntries, isOnline) => {
    expect(summarizeSync({pendingEntries, isOnline})).toEqual({status, count});
  },
);
