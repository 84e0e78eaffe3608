import {
  addSyncFields,
  canWrite,
  OWNER_ID,
  seedDocument,
  testAccess,
} from '../support/rules';

describe.each(['purchases', 'organizationInquiries'])('%s', (collection) => {
  testAccess({path: `${collection}/document1`, data: {userId: OWNER_ID}});
});

describe.each([
  {subscription: {status: 'active'}},
  {billingAccountToken: 'token'},
])('the server field %j', (fields) => {
  const request = {userId: OWNER_ID, path: `users/${OWNER_ID}`};

  test('cannot be created by the owner', async () => {
    expect(await canWrite({...request, data: addSyncFields(fields)})).toBe(
      false,
    );
  });

  test('cannot be added by the owner', async () => {
    await seedDocument(request.path, addSyncFields());

    expect(await canWrite({...request, data: addSyncFields(fields)})).toBe(
      false,
    );
  });

  test('cannot be removed by the owner', async () => {
    await seedDocument(request.path, addSyncFields(fields));

    expect(await canWrite({...request, data: addSyncFields()})).toBe(false);
  });
});
