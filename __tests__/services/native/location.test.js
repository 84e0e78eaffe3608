import Geolocation from '@react-native-community/geolocation';
import {PermissionsAndroid, Platform} from 'react-native';

import {location} from '../../../services/native/location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({coords: {latitude: 0.01, longitude: 0.01, accuracy: 5}}),
  );
});

test('readCell resolves grid indexes and no coordinate', async () => {
  expect(await location.readCell('approximate')).toEqual({
    precision: 'approximate',
    cellLat: 2001,
    cellLng: 4003,
  });
});

test.each([
  [1, 'location-denied'],
  [2, 'location-unavailable'],
  [3, 'location-unavailable'],
])('error code %i rejects with %s', async (code, reason) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({code}),
  );

  await expect(location.readCell('city')).rejects.toMatchObject({
    details: {reason},
  });
});

describe('on Android', () => {
  let platform;

  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platform.restore());

  test('only coarse location is requested', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');

    await location.readCell('city');

    expect(PermissionsAndroid.request.mock.calls).toEqual([
      ['android.permission.ACCESS_COARSE_LOCATION'],
    ]);
    expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({skipPermissionRequests: true}),
    );
  });

  test.each(['denied', 'never_ask_again'])(
    'the result %s reads no position',
    async (result) => {
      jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

      await expect(location.readCell('city')).rejects.toMatchObject({
        details: {reason: 'location-denied'},
      });
      expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
    },
  );
});
