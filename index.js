import {registerRootComponent} from 'expo';

import {App} from './App';
import {createNativeBackend} from './data/backend/createNativeBackend';
import {openMediaStore} from './data/media/mediaStore';
import {runBackgroundFetch} from './data/notifications/runBackgroundFetch';
import {readConfiguration} from './services/configuration';
import {createNativeServices} from './services/native';
import {registerBackgroundFetch} from './services/native/backgroundFetch';
import {redactUncaughtErrors} from './services/native/uncaughtErrors';

const {firebaseConfig, supportEmail, ...serviceConfiguration} =
  readConfiguration();

redactUncaughtErrors();

const services = {
  ...createNativeServices(serviceConfiguration),
  backend: createNativeBackend(firebaseConfig),
  openMediaStore,
  supportEmail,
};

registerBackgroundFetch({
  runTask: () => runBackgroundFetch(services),
  crashReporter: services.crashReporter,
});

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
