import {render, waitFor} from '@testing-library/react-native';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {Linking} from 'react-native';

import {App} from '../../App';
import {ACCOUNT_KEY} from '../../data/session/sessionManager';
import {createTestServices} from './services';

/** Leaves the phone as an earlier launch would that signed `member` in. */
export async function saveSession({auth, openStorage, member}) {
  const {uid, email, password} = member;
  await signInWithEmailAndPassword(auth, email, password);
  await openStorage('device').setItem(
    ACCOUNT_KEY,
    JSON.stringify({userId: uid, email}),
  );
}

/**
 * Launches the app on a phone where `member` is signed in, if given, from the
 * deep link `path`. Returns the phone's services once the launch screen hides.
 */
export async function renderApp({
  member,
  path,
  services = createTestServices(),
} = {}) {
  if (member) {
    const {backend, openStorage} = services;
    await saveSession({auth: backend.auth, openStorage, member});
  }
  Linking.getInitialURL.mockResolvedValue(path ? `streamside://${path}` : null);
  services.splashScreen.hide.mockClear();
  render(<App services={services} />);
  await waitFor(() => expect(services.splashScreen.hide).toHaveBeenCalled());
  return services;
}
