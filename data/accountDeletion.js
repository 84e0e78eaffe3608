import {useEffect} from 'react';

import {useServices} from '../services/ServicesContext';
import {useAccountMutation} from './account';
import {callFunction} from './backend/callFunction';
import {
  reauthenticateWithGoogle,
  reauthenticateWithPassword,
} from './credentials';
import {useSessionManager} from './session/SessionContext';
import {useUserField} from './users';

async function deleteAccount({backend, sessionManager}) {
  const {session} = sessionManager.getState();
  await callFunction(backend, 'deleteAccount');
  // A pull usually ends the session first, and another account may be open by now.
  if (sessionManager.getState().session === session) {
    await sessionManager.signOut('deleted');
  }
}

export function useDeleteAccountWithPassword() {
  return useAccountMutation(async (dependencies, {password}) => {
    await reauthenticateWithPassword(dependencies, password);
    await deleteAccount(dependencies);
  });
}

export function useDeleteAccountWithGoogle() {
  return useAccountMutation(async (dependencies) => {
    if (await reauthenticateWithGoogle(dependencies)) {
      await deleteAccount(dependencies);
    }
  });
}

/** Erases this device's copy once a pull shows that the account is deleted. */
export function useSignOutOnDeletion() {
  const {crashReporter} = useServices();
  const sessionManager = useSessionManager();
  const isDeleted = useUserField('isDeleted');

  useEffect(() => {
    if (isDeleted) {
      sessionManager.signOut('deleted').catch(crashReporter.recordError);
    }
  }, [isDeleted, sessionManager, crashReporter]);
}
