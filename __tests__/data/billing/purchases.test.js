import {HOST_PRODUCT_IDS} from '@streamside/functions/domain/billing';

import {callFunction} from '../../../data/backend/callFunction';
import {purchaseSubscription} from '../../../data/billing/purchases';
import {createFakeBilling} from '../../../dev/fakes/billing';

jest.mock('../../../data/backend/callFunction', () => ({
  callFunction: jest.fn(),
}));

test.each([
  ['test-purchase', 'test-purchase', 0],
  ['other-account', 'other-account', 0],
  ['verifier-unavailable', 'unverified', 1],
])(
  'the refusal %s has outcome %s and leaves %i unfinished purchases',
  async (reason, expectedOutcome, expectedCount) => {
    const billing = createFakeBilling();
    callFunction
      .mockResolvedValueOnce({accountToken: 'token'})
      .mockRejectedValueOnce({details: {reason}});

    const outcome = await purchaseSubscription(
      {billing},
      HOST_PRODUCT_IDS.yearly,
    );

    expect(outcome).toBe(expectedOutcome);
    expect(await billing.listUnfinishedPurchases()).toHaveLength(expectedCount);
  },
);
