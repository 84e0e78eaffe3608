import {registerRootComponent} from 'expo';

import {App} from './App';
import {createNativeBackend} from './data/backend/createNativeBackend';
import {openMediaStore} from './data/media/mediaStore';
import {readConfiguration} from './services/configuration';
import {createNativeServices} from './services/native';
import {redactUncaughtErrors} from './services/native/uncaughtErrors';

const {firebaseConfig, googleWebClientId, googleIosClientId} =
  readConfiguration();

redactUncaughtErrors();

const services = {
  ...createNativeServices({googleWebClientId, googleIosClientId}),
  backend: createNativeBackend(firebaseConfig),
  openMediaStore,
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
