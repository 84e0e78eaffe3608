import {registerRootComponent} from 'expo';

import {App} from './App';
import {createNativeBackend} from './data/backend/createNativeBackend';
import {readConfiguration} from './services/configuration';
import {createNativeServices} from './services/native';

const {firebaseConfig, googleWebClientId, googleIosClientId} =
  readConfiguration();

const services = {
  ...createNativeServices({googleWebClientId, googleIosClientId}),
  backend: createNativeBackend(firebaseConfig),
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
