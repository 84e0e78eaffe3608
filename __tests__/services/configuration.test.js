import {readConfiguration} from '../../services/configuration';

const REQUIRED_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@example.com',
};
const VARIABLE_NAMES = Object.keys(REQUIRED_VARIABLES);

beforeEach(() => {
  Object.assign(process.env, REQUIRED_VARIABLES);
});

afterEach(() => {
  VARIABLE_NAMES.forEach((name) => delete process.env[name]);
});

test('readConfiguration builds firebaseConfig from the environment', () => {
  expect(readConfiguration().firebaseConfig).toEqual({
    apiKey: 'api-key',
    projectId: 'project-id',
    appId: 'app-id',
  });
});

test.each(VARIABLE_NAMES)(
  'readConfiguration names %s when it is empty',
  (name) => {
    process.env[name] = '';

    expect(readConfiguration).toThrow(name);
  },
);
