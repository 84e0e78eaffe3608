import {HOST_PRODUCT_IDS} from '../../../functions/domain/billing';
import {
  filterPurchasableOffers,
  listOffers,
} from '../../../logic/billing/offers';

function createProducts(pricesByPeriod) {
  return Object.entries(pricesByPeriod).map(([period, price]) => ({
    id: HOST_PRODUCT_IDS[period],
    price,
  }));
}

test('listOffers puts yearly first', () => {
  const offers = listOffers(createProducts({monthly: 5, yearly: 48}));

  expect(offers.map(({period}) => period)).toEqual(['yearly', 'monthly']);
});

test.each([
  [{monthly: 5, yearly: 48}, 20],
  [{monthly: 4.99, yearly: 47.99}, 19],
  [{monthly: 5, yearly: 70}, 0],
  [{yearly: 48}, 0],
])('prices %j give a savingsPercent of %i', (prices, expectedPercent) => {
  expect(listOffers(createProducts(prices))[0].savingsPercent).toBe(
    expectedPercent,
  );
});

test.each([
  ['playStore', 'on-hold', ['monthly']],
  ['playStore', 'paused', ['monthly']],
  ['playStore', 'pending', ['monthly']],
  ['playStore', 'expired', ['yearly', 'monthly']],
  ['appStore', 'on-hold', ['yearly', 'monthly']],
])(
  'a monthly %s subscription with status %s leaves the offers %j',
  (store, status, expectedPeriods) => {
    const offers = listOffers(createProducts({monthly: 5, yearly: 48}));
    const subscription = {store, status, productId: HOST_PRODUCT_IDS.monthly};

    const purchasableOffers = filterPurchasableOffers(offers, subscription);

    expect(purchasableOffers.map(({period}) => period)).toEqual(
      expectedPeriods,
    );
  },
);
