import {EMULATOR_ENVIRONMENT, PROJECT_ID} from '../../dev/emulatorSettings.mjs';

/** Resolves the emails that the Auth emulator would have sent: `{email, newEmail, requestType, oobLink}`. */
export async function listAuthEmails() {
  const response = await fetch(
    `http://${EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  const {oobCodes} = await response.json();
  return oobCodes;
}
