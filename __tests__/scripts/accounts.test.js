import {randomUUID} from 'node:crypto';

import {adminAuth as auth} from '../../dev/seed/admin.mjs';
import {findAccount} from '../../scripts/accounts/findAccount.mjs';
import {
  endOrganizationPlan,
  parseLimits,
  setOrganizationLimits,
} from '../../scripts/accounts/organizationPlan.mjs';
import {setRole} from '../../scripts/accounts/setRole.mjs';
import {
  createBuyer,
  EXPIRES_AT,
  readPlan,
  readUser,
} from '../support/billingFunctions';
import {firestore, NOW} from '../support/handlers';

describe('organization:set-limits', () => {
  async function createOrganization(fields) {
    const {userId} = await createBuyer(fields);
    const context = {firestore, userId, now: NOW};
    await setOrganizationLimits({...context, limits: {groupCount: 40}});
    return context;
  }

  test('accepts a count with a thousands separator', () => {
    expect(parseLimits({members: '1,200'})).toEqual({memberCount: 1200});
  });

  test.each(['0', '-3', '1.5', '1,5', 'many', ''])(
    'rejects the count %j',
    (groups) => {
      expect(() => parseLimits({groups})).toThrow(
        '--groups must be a positive integer',
      );
    },
  );

  test('removes the expiry of an earlier Host plan', async () => {
    const context = await createOrganization({
      plan: 'host',
      planExpiresAt: NOW,
    });

    expect(await readPlan(context)).toBe('organization');
  });

  test('keeps an omitted limit', async () => {
    const context = await createOrganization();

    await setOrganizationLimits({...context, limits: {memberCount: 500}});

    expect((await readUser(context)).limits).toEqual({
      groupCount: 40,
      memberCount: 500,
    });
  });

  test.each([
    [null, 'personal'],
    [{status: 'active', expiresAt: EXPIRES_AT}, 'host'],
  ])(
    '--end with subscription %j results in plan %s',
    async (subscription, expectedPlan) => {
      const context = await createOrganization({subscription});

      await endOrganizationPlan(context);

      expect(await readPlan(context)).toBe(expectedPlan);
    },
  );
});

describe('role:grant', () => {
  test.each([
    [
      {role: 'moderator', isGranted: true},
      {editor: true, moderator: true},
    ],
    [{role: 'editor', isGranted: false}, {}],
  ])(
    '%j leaves an editor with the claims %j',
    async (change, expectedClaims) => {
      const {uid, email} = await auth.createUser({
        email: `${randomUUID()}@example.com`,
      });
      await auth.setCustomUserClaims(uid, {editor: true});

      await setRole({auth, account: await findAccount(auth, email), ...change});

      expect((await auth.getUser(uid)).customClaims).toEqual(expectedClaims);
    },
  );

  test('rejects an unknown role', async () => {
    await expect(setRole({role: 'admin'})).rejects.toThrow(
      'role must be one of editor, moderator, tester',
    );
  });

  test('names an email address without an account', async () => {
    await expect(findAccount(auth, 'absent@example.com')).rejects.toThrow(
      'absent@example.com',
    );
  });
});
