import {TurboModuleRegistry} from 'react-native';

import {createNativeBackend} from '../../data/backend/createNativeBackend';
import {registerApp} from '../../registerApp';
import {createNativeServices} from '../../services/native';
import {WebView} from '../../services/native/WebView';
import {openStorage} from '../../services/storage';
import {connectEmulators, EMULATOR_FIREBASE_CONFIG} from '../connectEmulators';
import {createFakeBilling} from '../fakes/billing';
import {createFakeCrashReporter} from '../fakes/crashReporter';
import {createFakeGoogleSignIn} from '../fakes/googleSignIn';
import {openFakeMediaStore} from '../fakes/mediaStore';
import {createFakeWebView} from '../fakes/webView';

// The emulators run on the computer that serves this bundle.
const {scriptURL} =
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const metroHost = new URL(scriptURL).hostname;

const services = {
  ...createNativeServices({
    mapboxAccessToken: process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN,
  }),
  backend: connectEmulators(
    createNativeBackend(EMULATOR_FIREBASE_CONFIG),
    metroHost,
  ),
  billing: createFakeBilling({storage: openStorage('fakeBilling')}),
  crashReporter: createFakeCrashReporter(),
  googleSignIn: createFakeGoogleSignIn(),
  openMediaStore: openFakeMediaStore,
  supportEmail: 'support@example.com',
  WebView: createFakeWebView(WebView),
};

registerApp(services);
