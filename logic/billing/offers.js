import {HOST_PRODUCT_IDS} from '@streamside/functions/domain/billing';

const MONTHS_PER_YEAR = 12;
const RESUMABLE_STATUSES = ['pending', 'on-hold', 'paused'];

function computeSavingsPercent({yearly, monthly}) {
  const costRatio = yearly.price / (monthly.price * MONTHS_PER_YEAR);
  return Math.max(0, Math.floor(100 - costRatio * 100));
}

/** Returns `{period, productId, displayPrice, savingsPercent}` for each Host product in `products`, yearly first. */
export function listOffers(products) {
  const findProduct = (period) =>
    products.find(({id}) => id === HOST_PRODUCT_IDS[period]);
  const yearly = findProduct('yearly');
  const monthly = findProduct('monthly');

  return Object.entries({yearly, monthly})
    .filter(([, product]) => product)
    .map(([period, product]) => ({
      period,
      productId: product.id,
      displayPrice: product.displayPrice,
      savingsPercent:
        product === yearly && monthly
          ? computeSavingsPercent({yearly, monthly})
          : 0,
    }));
}

/**
 * Returns only the offer of `subscription` while Google Play can still resume it.
 * Google Play would bill the other product in addition, not instead.
 */
export function filterPurchasableOffers(offers, subscription) {
  const isResumable =
    subscription?.store === 'playStore' &&
    RESUMABLE_STATUSES.includes(subscription.status);
  return isResumable
    ? offers.filter(({productId}) => productId === subscription.productId)
    : offers;
}
