import {APPLICATION_ID} from '@streamside/functions/domain/billing';

/** Returns the store page on which the member changes or cancels a subscription. */
export function getManagementUrl({store, productId}) {
  return store === 'appStore'
    ? 'https://apps.apple.com/account/subscriptions'
    : `https://play.google.com/store/account/subscriptions?sku=${productId}&package=${APPLICATION_ID}`;
}
