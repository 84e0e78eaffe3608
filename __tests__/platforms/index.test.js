import {render, screen, waitFor} from '@testing-library/react-native';
import {hide} from 'expo-splash-screen';
import {deleteApp, getApp} from 'firebase/app';
import {getAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import {Appearance, AppRegistry, Linking} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import notifee from 'react-native-notify-kit';

import {connectEmulators} from '../../dev/connectEmulators';
import {PROJECT_ID} from '../../dev/emulatorSettings.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {CrashReports} from '../../modules/crash-reports';
import {openStorage} from '../../services/storage';
import {saveSession} from '../support/renderApp';

// Jest calls a mock's factory when its module is first required.
const mockEvaluateModule = jest.fn(() => ({}));
jest.mock('@rnmapbox/maps', () => mockEvaluateModule('Mapbox'));
jest.mock('react-native-vision-camera', () => mockEvaluateModule('camera'));
jest.mock('docx', () => mockEvaluateModule('docx'));
jest.mock('bible-passage-reference-parser/esm/bcv_parser.js', () =>
  mockEvaluateModule('reference parser'),
);

// These libraries load at start. Any other with native code throws if it does.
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

// index.js passes no transport settings, which Jest's XMLHttpRequest needs.
jest.mock('../../data/backend/createBackend', () => {
  const {createBackend} = jest.requireActual(
    '../../data/backend/createBackend',
  );
  const {FIRESTORE_SETTINGS} = require('../support/firestoreSettings');
  return {
    createBackend: (options) =>
      createBackend({...options, firestoreSettings: FIRESTORE_SETTINGS}),
  };
});

function renderRoot() {
  const [, getRoot] = AppRegistry.registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
}

async function openToday(user) {
  await saveSession({
    auth: getAuth(),
    openStorage,
    member: await createMember({user}),
  });
  renderRoot();
  await screen.findByText('Add your first habit');
}

beforeAll(() => {
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
    EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'pk.token',
    EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
  });
  jest.spyOn(AppRegistry, 'registerComponent');
  jest.spyOn(AppRegistry, 'registerHeadlessTask');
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

test('index.js registers the task that TimeZoneChangeReceiver.kt names', () => {
  expect(AppRegistry.registerHeadlessTask).toHaveBeenCalledWith(
    'TimeZoneChange',
    expect.any(Function),
  );
});

test('rendering the root component starts background fetch', async () => {
  BackgroundFetch.configure.mockClear();

  renderRoot();
  await screen.findByTestId('welcome.page');

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

test('a first launch replaces the launch screen with Welcome', async () => {
  renderRoot();

  expect(await screen.findByTestId('welcome.page')).toBeOnTheScreen();
  await waitFor(() => expect(hide).toHaveBeenCalled());
});

test('a saved account opens on Today without an error report', async () => {
  await openToday();

  expect(CrashReports.recordError).not.toHaveBeenCalled();
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])(
  'appearance %s sets the native color scheme to %s',
  async (appearance, expectedScheme) => {
    jest.spyOn(Appearance, 'setColorScheme');

    await openToday({appearance});

    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  },
);

test('opening Today does not evaluate Mapbox, the camera, docx or the reference parser', async () => {
  await openToday();

  expect(mockEvaluateModule).not.toHaveBeenCalled();
});
