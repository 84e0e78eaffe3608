import {addSyncFields, canWrite, OWNER_ID, testAccess} from '../support/rules';

describe('assistantMessages', () => {
  testAccess({
    path: `users/${OWNER_ID}/assistantMessages/request1-reply`,
    data: {role: 'model', text: 'A reply'},
    owner: ['get', 'list'],
  });
});

describe('assistantUsage', () => {
  testAccess({
    path: `users/${OWNER_ID}/assistantUsage/current`,
    data: {date: '2027-01-22', used: 0},
    owner: ['get', 'list'],
  });
});

test('the owner cannot write assistantConsent', async () => {
  const data = addSyncFields({assistantConsent: {providerName: 'Example'}});

  expect(
    await canWrite({userId: OWNER_ID, path: `users/${OWNER_ID}`, data}),
  ).toBe(false);
});
