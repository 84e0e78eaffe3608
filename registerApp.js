import {registerRootComponent} from 'expo';
import {useEffect} from 'react';

import {App} from './App';
import {rebuildSavedSchedule} from './data/notifications/rebuildSavedSchedule';
import {runBackgroundFetch} from './data/notifications/runBackgroundFetch';
import {registerBackgroundFetch} from './services/native/backgroundFetch';
import {registerTimeZoneChangeTask} from './services/native/timeZoneChange';

/** Registers the phone app's root component and its background tasks, which all use `services`. */
export function registerApp(services) {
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
}
