import {registerRootComponent} from 'expo';
import {useEffect} from 'react';
import {TurboModuleRegistry} from 'react-native';

import {App} from '../../App';
import {createNativeBackend} from '../../data/backend/createNativeBackend';
import {rebuildSavedSchedule} from '../../data/notifications/rebuildSavedSchedule';
import {runBackgroundFetch} from '../../data/notifications/runBackgroundFetch';
import {createNativeServices} from '../../services/native';
import {WebView} from '../../services/native/WebView';
import {registerBackgroundFetch} from '../../services/native/backgroundFetch';
import {registerTimeZoneChangeTask} from '../../services/native/timeZoneChange';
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

const startBackgroundFetch = registerBackgroundFetch({
  runTask: () => runBackgroundFetch(services),
  crashReporter: services.crashReporter,
});

registerTimeZoneChangeTask({
  runTask: () => rebuildSavedSchedule(services),
  crashReporter: services.crashReporter,
});

function Root() {
  useEffect(() => {
    startBackgroundFetch();
  }, []);

  return <App services={services} />;
}

registerRootComponent(Root);
