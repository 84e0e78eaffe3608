import {registerRootComponent} from 'expo';

import {createBrowserBackend} from '../data/backend/createBrowserBackend';
import {openMediaStore} from '../data/media/mediaStore';
import {createBrowserServices} from '../services/browser';
import {readConfiguration} from '../services/configuration';
import {startKeyboardSupport} from './keyboard/startKeyboardSupport';
import {WebApp} from './WebApp';

const {firebaseConfig, googleWebClientId, supportEmail} = readConfiguration();

const services = {
  ...createBrowserServices({googleWebClientId}),
  backend: createBrowserBackend(firebaseConfig),
  openMediaStore,
  supportEmail,
};

function Root() {
  return <WebApp services={services} />;
}

startKeyboardSupport();
registerRootComponent(Root);
