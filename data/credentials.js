import {useQuery} from '@tanstack/react-query';
import {
  EmailAuthProvider,
  GoogleAuthProvider,
  reauthenticateWithCredential,
  updatePassword,
  verifyBeforeUpdateEmail,
} from 'firebase/auth';

import {useServices} from '../services/ServicesContext';
import {useAccountMutation} from './account';
import {useSession} from './session/SessionContext';

/** The session opens before Auth has loaded its user. */
async function getAuthUser(auth) {
  await auth.authStateReady();
  return auth.currentUser;
}

export async function reauthenticateWithPassword({auth}, password) {
  const user = await getAuthUser(auth);
  await reauthenticateWithCredential(
    user,
    EmailAuthProvider.credential(user.email, password),
  );
}

/** Resolves false if the member cancels. */
export async function reauthenticateWithGoogle({auth, googleSignIn}) {
  // Without this, Android reuses the last Google account and shows no prompt.
  await googleSignIn.signOut();
  const idToken = await googleSignIn.getIdToken();
  if (idToken === null) {
    return false;
  }
  await reauthenticateWithCredential(
    await getAuthUser(auth),
    GoogleAuthProvider.credential(idToken),
  );
  return true;
}

/** The address changes when the member opens the link that is sent to `email`. */
async function requestEmailChange({auth}, {email, password}) {
  await reauthenticateWithPassword({auth}, password);
  await verifyBeforeUpdateEmail(auth.currentUser, email);
}

async function changePassword({auth}, {password, newPassword}) {
  await reauthenticateWithPassword({auth}, password);
  await updatePassword(auth.currentUser, newPassword);
}

/** Returns `{hasPassword, hasGoogle}`. Until Auth has loaded, it assumes a password. */
export function useSignInMethods() {
  const {auth} = useServices().backend;
  const {userId} = useSession();
  const {data: user = auth.currentUser} = useQuery({
    queryKey: ['authUser', userId],
    queryFn: () => getAuthUser(auth),
  });
  const providerIds = user?.providerData.map(({providerId}) => providerId) ?? [
    EmailAuthProvider.PROVIDER_ID,
  ];
  return {
    hasPassword: providerIds.includes(EmailAuthProvider.PROVIDER_ID),
    hasGoogle: providerIds.includes(GoogleAuthProvider.PROVIDER_ID),
  };
}

export function useRequestEmailChange() {
  return useAccountMutation(requestEmailChange);
}

export function useChangePassword() {
  return useAccountMutation(changePassword);
}
