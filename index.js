import {createNativeBackend} from './data/backend/createNativeBackend';
import {openMediaStore} from './data/media/mediaStore';
import {registerApp} from './registerApp';
import {readConfiguration} from './services/configuration';
import {createNativeServices} from './services/native';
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

registerApp(services);
