import {registerRootComponent} from 'expo';

import {App} from '../../App';
import {createBrowserBackend} from '../../data/backend/createBrowserBackend';
import {openMediaStore} from '../../data/media/mediaStore';
import {createBrowserServices} from '../../services/browser';
import {WebView} from '../../services/browser/WebView';
import {connectEmulators, EMULATOR_FIREBASE_CONFIG} from '../connectEmulators';
import {createFakeGoogleSignIn} from '../fakes/googleSignIn';
import {FakeRegionMap} from '../fakes/map/FakeRegionMap';
import {createFakeWebView} from '../fakes/webView';
import {createFakePush} from '../fakes/push';

// Journeys configure the fake and read its calls through these globals.
window.fakePush = createFakePush(window.fakePushOptions);

const services = {
  ...createBrowserServices(),
  backend: connectEmulators(createBrowserBackend(EMULATOR_FIREBASE_CONFIG)),
  googleSignIn: createFakeGoogleSignIn(),
  openMediaStore,
  WebView: createFakeWebView(WebView),
  push: window.fakePush,
  RegionMap: FakeRegionMap,
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
