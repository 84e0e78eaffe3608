import {hide, preventAutoHideAsync} from 'expo-splash-screen';

import {createSplashScreen} from '../../../services/native/splashScreen';

jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('createSplashScreen prevents automatic hiding', () => {
  createSplashScreen();

  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hide hides the launch screen', () => {
  createSplashScreen().hide();

  expect(hide).toHaveBeenCalledTimes(1);
});
