import {useMutation} from '@tanstack/react-query';
import {
  createUserWithEmailAndPassword,
  getAdditionalUserInfo,
  GoogleAuthProvider,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import {getAuthErrorReason} from '../logic/account/authErrors';
import {createConsent} from '../logic/account/consent';
import {nameSchema} from '../logic/account/schemas';
import {useServices} from '../services/ServicesContext';
import {useSessionManager} from './session/SessionContext';

async function signUp({auth, clock, sessionManager}, values) {
  const {user} = await createUserWithEmailAndPassword(
    auth,
    values.email,
    values.password,
  );
  const now = clock.getNow();
  await sessionManager.openAccount(user, {
    createdAt: now,
    consent: createConsent(values, now),
  });
}

async function signIn({auth, sessionManager}, {email, password}) {
  const {user} = await signInWithEmailAndPassword(auth, email, password);
  await sessionManager.openAccount(user);
}

async function signInWithGoogle({auth, clock, googleSignIn, sessionManager}) {
  const idToken = await googleSignIn.getIdToken();
  const isCancelled = idToken === null;
  if (isCancelled) {
    return;
  }
  const result = await signInWithCredential(
    auth,
    GoogleAuthProvider.credential(idToken),
  );
  const {data: nameFields} = nameSchema.safeParse({
    displayName: result.user.displayName,
  });
  await sessionManager.openAccount(
    result.user,
    getAdditionalUserInfo(result).isNewUser
      ? {createdAt: clock.getNow(), ...nameFields}
      : {},
  );
}

async function requestPasswordReset({auth}, {email}) {
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    // The result must not reveal whether email has an account.
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  }
}

/** Returns a mutation that runs `operation(dependencies, variables)` and reports unexpected errors. */
export function useAccountMutation(operation) {
  const {backend, clock, crashReporter, googleSignIn} = useServices();
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: (variables) =>
      operation(
        {auth: backend.auth, backend, clock, googleSignIn, sessionManager},
        variables,
      ),
    onError(error) {
      if (getAuthErrorReason(error) === 'unexpected') {
        crashReporter.recordError(error);
      }
    },
    // The variables can hold a password, which must not stay in the cache.
    gcTime: 0,
  });
}

export function useSignUp() {
  return useAccountMutation(signUp);
}

export function useSignIn() {
  return useAccountMutation(signIn);
}

export function useGoogleSignIn() {
  return useAccountMutation(signInWithGoogle);
}

export function useRequestPasswordReset() {
  return useAccountMutation(requestPasswordReset);
}

export function useSignOut() {
  return useAccountMutation(({sessionManager}) => sessionManager.signOut());
}
