import Geolocation from '@react-native-community/geolocation';
import {Linking, PermissionsAndroid, Platform} from 'react-native';

import {createLocationError, readLocationCell} from '../locationCell';

async function requireAndroidCoarsePermission() {
  const result = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
  if (result !== PermissionsAndroid.RESULTS.GRANTED) {
    throw createLocationError('location-denied');
  }
}

export const location = {
  openSettings: () => Linking.openSettings(),
  async readCell(precision) {
    const isAndroid = Platform.OS === 'android';
    Geolocation.setRNConfiguration({
      // The library's own Android prompt asks for fine location too.
      skipPermissionRequests: isAndroid,
      authorizationLevel: 'whenInUse',
      enableBackgroundLocationUpdates: false,
    });
    if (isAndroid) {
      await requireAndroidCoarsePermission();
    }
    return readLocationCell(Geolocation, precision);
  },
};
