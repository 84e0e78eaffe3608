import {render, screen, waitFor} from '@testing-library/react-native';
import {hide} from 'expo-splash-screen';
import {deleteApp, getApp} from 'firebase/app';
import {getAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {AppRegistry, Linking} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee from 'react-native-notify-kit';

import {connectEmulators} from '../../dev/connectEmulators';
import {PROJECT_ID} from '../../dev/emulatorSettings.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {CrashReports} from '../../modules/crash-reports';
import {openStorage} from '../../services/storage';
import {saveSession} from '../support/renderApp';

// Only the libraries that load at start are mocked. One that must load on first
// use, such as Mapbox or the camera, throws here for lack of its native module.
jest.mock('../../modules/billing', () => ({
  Billing: {
    addListener: () => ({remove() {}}),
    listUnfinishedPurchases: async () => [],
  },
}));
jest.mock('../../modules/crash-reports', () => ({
  CrashReports: {log: jest.fn(), recordError: jest.fn()},
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({exists: async () => false}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/geolocation', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-webview', () => ({}));

// Jest resolves Auth to its Node build, which lacks this export.
jest.mock('firebase/auth', () => {
  const auth = jest.requireActual('firebase/auth');
  return {...auth, getReactNativePersistence: () => auth.inMemoryPersistence};
});

function renderRoot() {
  const [, getRoot] = AppRegistry.registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
}

beforeAll(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
  });
  jest.spyOn(AppRegistry, 'registerComponent');
  Linking.getInitialURL.mockResolvedValue(null);
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getTriggerNotifications.mockResolvedValue([]);
  require('../../index');
  connectEmulators({
    auth: getAuth(),
    firestore: getFirestore(),
    functions: getFunctions(),
  });
});

afterEach(async () => {
  await getAuth().signOut();
  await openStorage('device').clear();
});

afterAll(() => deleteApp(getApp()));

test('index.js registers the component that the native projects name', () => {
  expect(AppRegistry.registerComponent).toHaveBeenLastCalledWith(
    'main',
    expect.any(Function),
  );
});

test('index.js registers the headless background task', () => {
  expect(BackgroundFetch.registerHeadlessTask).toHaveBeenCalledTimes(1);
});

test('a first launch replaces the launch screen with Welcome', async () => {
  renderRoot();

  expect(await screen.findByTestId('welcome.page')).toBeOnTheScreen();
  await waitFor(() => expect(hide).toHaveBeenCalled());
});

test('a saved account opens on Today without an error report', async () => {
  await saveSession({
    auth: getAuth(),
    openStorage,
    member: await createMember(),
  });

  renderRoot();

  expect(await screen.findByText('Add your first habit')).toBeOnTheScreen();
  expect(CrashReports.recordError).not.toHaveBeenCalled();
});
