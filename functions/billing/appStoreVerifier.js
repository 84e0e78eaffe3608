import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationStatus,
} from '@apple/app-store-server-library';

import {APPLICATION_ID} from '../domain/billing.js';
import {
  createInvalidReceiptRefusal,
  createUnavailableRefusal,
} from './storeRefusals.js';

// App Review buys in Sandbox. The library's other environments skip the signature check.
const STORE_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

// Signed data only identifies a subscription; its state comes from Apple's API over TLS.
const CHECKS_CERTIFICATE_REVOCATION = false;

const STATUSES = {
  [Status.ACTIVE]: 'active',
  [Status.BILLING_GRACE_PERIOD]: 'grace-period',
  [Status.BILLING_RETRY]: 'on-hold',
  [Status.REVOKED]: 'refunded',
};

function convertSubscription({statusCode, transaction, renewal}) {
  const periodEndsAt =
    statusCode === Status.BILLING_GRACE_PERIOD
      ? renewal.gracePeriodExpiresDate
      : transaction.expiresDate;
  return {
    storeId: transaction.originalTransactionId,
    productId: transaction.productId,
    accountToken: transaction.appAccountToken?.toLowerCase(),
    status: transaction.revocationDate
      ? 'refunded'
      : (STATUSES[statusCode] ?? 'expired'),
    expiresAt: transaction.revocationDate ?? periodEndsAt,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
    isTestPurchase: transaction.environment !== Environment.PRODUCTION,
  };
}

/** Returns the App Store's part of `createReceiptVerifier`. */
export function createAppStoreVerifier(environment) {
  const {
    APP_STORE_APP_ID: appId,
    APP_STORE_ISSUER_ID: issuerId,
    APP_STORE_KEY_ID: keyId,
    APP_STORE_ROOT_CERTIFICATES: encodedRoots,
  } = environment;
  if (!appId || !issuerId || !keyId || !encodedRoots) {
    return null;
  }
  const rootCertificates = encodedRoots
    .split(',')
    .map((encodedRoot) => Buffer.from(encodedRoot, 'base64'));

  function createDataVerifier(storeEnvironment) {
    return new SignedDataVerifier(
      rootCertificates,
      CHECKS_CERTIFICATE_REVOCATION,
      storeEnvironment,
      APPLICATION_ID,
      Number(appId),
    );
  }

  /** Resolves `decode(dataVerifier)` of the store environment that accepts the data. */
  async function decodeSignedData(decode) {
    const dataVerifiers = STORE_ENVIRONMENTS.map(createDataVerifier);
    try {
      return await Promise.any(dataVerifiers.map(decode));
    } catch ({errors}) {
      const statuses = errors.map(({status}) => VerificationStatus[status]);
      throw createInvalidReceiptRefusal(
        `JWS verification failed with status ${statuses.join(', ')}`,
      );
    }
  }

  async function fetchLatestItem(transaction) {
    const {originalTransactionId} = transaction;
    // A secret has a value only while a function that binds it runs.
    const apiClient = new AppStoreServerAPIClient(
      environment.APP_STORE_PRIVATE_KEY,
      keyId,
      issuerId,
      APPLICATION_ID,
      transaction.environment,
    );
    try {
      const {data} = await apiClient.getAllSubscriptionStatuses(
        originalTransactionId,
      );
      return data
        .flatMap((group) => group.lastTransactions)
        .find((item) => item.originalTransactionId === originalTransactionId);
    } catch (error) {
      throw createUnavailableRefusal(
        `getAllSubscriptionStatuses failed: ${error.httpStatusCode ?? error.message}`,
      );
    }
  }

  async function verifyReceipt(signedTransaction) {
    const transaction = await decodeSignedData((dataVerifier) =>
      dataVerifier.verifyAndDecodeTransaction(signedTransaction),
    );
    const item = await fetchLatestItem(transaction);
    if (!item) {
      throw createInvalidReceiptRefusal(
        `originalTransactionId ${transaction.originalTransactionId} is not a subscription`,
      );
    }
    const dataVerifier = createDataVerifier(transaction.environment);
    return convertSubscription({
      statusCode: item.status,
      transaction: await dataVerifier.verifyAndDecodeTransaction(
        item.signedTransactionInfo,
      ),
      renewal: await dataVerifier.verifyAndDecodeRenewalInfo(
        item.signedRenewalInfo,
      ),
    });
  }

  return {
    verifyReceipt,

    async verifyNotification(payload) {
      const {data} = await decodeSignedData((dataVerifier) =>
        dataVerifier.verifyAndDecodeNotification(payload?.signedPayload),
      );
      return data?.signedTransactionInfo
        ? verifyReceipt(data.signedTransactionInfo)
        : null;
    },
  };
}
