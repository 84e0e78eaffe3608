import {
  getAccountStore,
  openAccountStore,
} from '../../../data/session/accountStore';
import {createFakeClock} from '../../../dev/fakes/clock';
import {createFakeStorageOpener} from '../../../dev/fakes/storage';

let services;

beforeEach(() => {
  services = {clock: createFakeClock(), openStorage: createFakeStorageOpener()};
});

test('a background fetch uses the store of an open session', async () => {
  const sessionStore = await openAccountStore(services, 'ana');

  expect(await getAccountStore(services, 'ana')).toBe(sessionStore);
});

test('a session that opens during a background fetch stops its writes', async () => {
  const backgroundStore = await getAccountStore(services, 'ana');

  await openAccountStore(services, 'ana');

  await expect(
    backgroundStore.saveRecord('drafts', 'draft', {text: 'a'}),
  ).rejects.toThrow('closed');
});
