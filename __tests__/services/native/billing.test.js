import {Platform} from 'react-native';

import {Billing} from '../../../modules/billing';
import {createBilling} from '../../../services/native/billing';

jest.mock('../../../modules/billing', () => ({
  Billing: {
    purchase: jest.fn(),
    finishPurchase: jest.fn(),
    addListener: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

test('purchase passes the product ID and the account token', async () => {
  await createBilling().purchase({productId: 'product', accountToken: 'token'});

  expect(Billing.purchase).toHaveBeenCalledWith('product', 'token');
});

test.each([
  ['ios', [['purchase1']]],
  ['android', []],
])(
  'finishPurchase on %s makes the native calls %j',
  async (platform, expectedCalls) => {
    const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);
    const billing = createBilling();
    replacedPlatform.restore();

    await billing.finishPurchase({id: 'purchase1'});

    expect(Billing.finishPurchase.mock.calls).toEqual(expectedCalls);
  },
);

test('unsubscribing removes the native listener', () => {
  const remove = jest.fn();
  Billing.addListener.mockReturnValue({remove});
  const unsubscribe = createBilling().onPurchaseUpdate(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalled();
});
