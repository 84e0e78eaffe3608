import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';

import {createGoogleSignIn} from '../../../services/native/googleSignIn';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
  isCancelledResponse: (response) => response.type === 'cancelled',
}));

const CLIENT_IDS = {webClientId: 'web-id', iosClientId: 'ios-id'};

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  {platform: 'ios', clientIds: CLIENT_IDS, expected: true},
  {platform: 'ios', clientIds: {webClientId: 'web-id'}, expected: false},
  {platform: 'ios', clientIds: {iosClientId: 'ios-id'}, expected: false},
  {platform: 'android', clientIds: {webClientId: 'web-id'}, expected: true},
  {platform: 'android', clientIds: {webClientId: ''}, expected: false},
])(
  'isAvailable is $expected on $platform with $clientIds',
  ({platform, clientIds, expected}) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(createGoogleSignIn(clientIds).isAvailable).toBe(expected);
  },
);

test('createGoogleSignIn configures the SDK with the client IDs', () => {
  createGoogleSignIn(CLIENT_IDS);

  expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENT_IDS);
});

test('getIdToken resolves with the ID token', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({
    type: 'success',
    data: {idToken: 'id-token'},
  });

  expect(await createGoogleSignIn(CLIENT_IDS).getIdToken()).toBe('id-token');
});

test('getIdToken resolves with null when the user cancels', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({type: 'cancelled', data: null});

  expect(await createGoogleSignIn(CLIENT_IDS).getIdToken()).toBeNull();
});

test('getIdToken rejects when a successful response has no idToken', async () => {
  GoogleSignin.signIn.mockResolvedValueOnce({
    type: 'success',
    data: {idToken: null},
  });

  const result = createGoogleSignIn(CLIENT_IDS).getIdToken();

  await expect(result).rejects.toThrow('webClientId');
});

test('getIdToken rejects when Play services are unavailable', async () => {
  const error = {code: 'PLAY_SERVICES_NOT_AVAILABLE'};
  GoogleSignin.hasPlayServices.mockRejectedValueOnce(error);

  const result = createGoogleSignIn(CLIENT_IDS).getIdToken();

  await expect(result).rejects.toBe(error);
});

test('signOut ends the Google session', async () => {
  await createGoogleSignIn(CLIENT_IDS).signOut();

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});

test('signOut does not call an unconfigured SDK', async () => {
  await createGoogleSignIn({}).signOut();

  expect(GoogleSignin.signOut).not.toHaveBeenCalled();
});
