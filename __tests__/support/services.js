import {View} from 'react-native';

import {createFakeBilling} from '../../dev/fakes/billing';
import {createFakeClock} from '../../dev/fakes/clock';
import {createFakeCrashReporter} from '../../dev/fakes/crashReporter';
import {createFakeFiles} from '../../dev/fakes/files';
import {createFakeGoogleSignIn} from '../../dev/fakes/googleSignIn';
import {createFakeLocation} from '../../dev/fakes/location';
import {createFakeMedia} from '../../dev/fakes/media';
import {openFakeMediaStore} from '../../dev/fakes/mediaStore';
import {createFakeNetwork} from '../../dev/fakes/network';
import {createFakePush} from '../../dev/fakes/push';
import {createFakePdf} from '../../dev/fakes/pdf';
import {createFakeStorageOpener} from '../../dev/fakes/storage';
import {DEFAULT_TIME_ZONE} from '../../dev/seed/members.mjs';
import {screenReader} from '../../services/native/screenReader';
import {createTestBackend} from './backend';
import {createTestBibleText} from './bibleText';

/** Returns the services of one phone, at 07:12 on January 22, 2027 in Chicago. */
export function createTestServices(overrides) {
  const files = createFakeFiles();
  return {
    backend: createTestBackend(),
    bibleText: createTestBibleText(),
    billing: createFakeBilling(),
    bookFonts: {
      readFonts: async () => ({regular: '', italic: '', semiBold: ''}),
    },
    clock: createFakeClock(),
    crashReporter: createFakeCrashReporter(),
    // A test picks a value with fireEvent(picker, 'change', value).
    DateTimePicker: View,
    files,
    googleSignIn: createFakeGoogleSignIn(),
    haptics: {triggerLightImpact: jest.fn()},
    locale: {
      getTimeZone: () => DEFAULT_TIME_ZONE,
      getLanguageTag: () => 'en-US',
      getUses24HourClock: () => false,
      getFirstWeekday: () => 0,
    },
    location: createFakeLocation(),
    media: createFakeMedia(files),
    network: createFakeNetwork(),
    openMediaStore: openFakeMediaStore,
    openStorage: createFakeStorageOpener(),
    readAssetBase64: async () => '',
    push: createFakePush(),
    pdf: createFakePdf(files),
    RegionMap: null,
    screenReader,
    splashScreen: {hide: jest.fn()},
    supportEmail: 'support@example.com',
    WebView: (props) => <View aria-label={props.title} {...props} />,
    ...overrides,
  };
}
