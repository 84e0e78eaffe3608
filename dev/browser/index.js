import {registerRootComponent} from 'expo';

import {App} from '../../App';
import {createBrowserBackend} from '../../data/backend/createBrowserBackend';
import {createBrowserServices} from '../../services/browser';
import {connectEmulators, EMULATOR_FIREBASE_CONFIG} from '../connectEmulators';
import {createFakeGoogleSignIn} from '../fakes/googleSignIn';

const services = {
  ...createBrowserServices(),
  backend: connectEmulators(createBrowserBackend(EMULATOR_FIREBASE_CONFIG)),
  googleSignIn: createFakeGoogleSignIn(),
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
