import {registerRootComponent} from 'expo';

import {createBrowserBackend} from '../../data/backend/createBrowserBackend';
import {openMediaStore} from '../../data/media/mediaStore';
import {createBrowserServices} from '../../services/browser';
import {WebView} from '../../services/browser/WebView';
import {openStorage} from '../../services/storage';
import {startKeyboardSupport} from '../../web/keyboard/startKeyboardSupport';
import {WebApp} from '../../web/WebApp';
import {connectEmulators, EMULATOR_FIREBASE_CONFIG} from '../connectEmulators';
import {createFakeBilling} from '../fakes/billing';
import {createFakeGoogleSignIn} from '../fakes/googleSignIn';
import {FakeRegionMap} from '../fakes/map/FakeRegionMap';
import {createFakeWebView} from '../fakes/webView';
import {createFakePush} from '../fakes/push';

// Journeys configure the fake and read its calls through these globals.
window.fakeBilling = createFakeBilling({
  storage: openStorage('fakeBilling'),
  ...window.fakeBillingOptions,
});
window.fakePush = createFakePush(window.fakePushOptions);

const services = {
  ...createBrowserServices(),
  backend: connectEmulators(createBrowserBackend(EMULATOR_FIREBASE_CONFIG)),
  billing: window.fakeBilling,
  googleSignIn: createFakeGoogleSignIn(),
  openMediaStore,
  supportEmail: 'support@example.com',
  WebView: createFakeWebView(WebView),
  push: window.fakePush,
  RegionMap: FakeRegionMap,
};

function Root() {
  return <WebApp services={services} />;
}

startKeyboardSupport();
registerRootComponent(Root);
