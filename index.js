import {registerRootComponent} from 'expo';
import {useEffect} from 'react';

import {App} from './App';
import {createNativeBackend} from './data/backend/createNativeBackend';
import {openMediaStore} from './data/media/mediaStore';
import {rebuildSavedSchedule} from './data/notifications/rebuildSavedSchedule';
import {runBackgroundFetch} from './data/notifications/runBackgroundFetch';
import {readConfiguration} from './services/configuration';
import {createNativeServices} from './services/native';
import {registerBackgroundFetch} from './services/native/backgroundFetch';
import {registerTimeZoneChangeTask} from './services/native/timeZoneChange';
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
