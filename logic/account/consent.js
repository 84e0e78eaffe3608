/** Increment both when the meaning of legal.json changes in a released app. */
const TERMS_VERSION = 1;
export const TERMS_DATE = '2027-01-09';

export const DEFAULT_CONSENT_VALUES = {
  isAge13OrOver: false,
  allowsFaithData: false,
  acceptsTerms: false,
};

/** Returns the user's `consent` field for values that passed `consentSchema`. */
export function createConsent({isAge13OrOver, allowsFaithData}, acceptedAt) {
  return {
    termsVersion: TERMS_VERSION,
    acceptedAt,
    isAge13OrOver,
    allowsFaithData,
  };
}
