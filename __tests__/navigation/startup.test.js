import {screen} from '@testing-library/react-native';

import {createMember} from '../../dev/seed/members.mjs';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';

afterEach(() => jest.restoreAllMocks());

test('a saved account opens on Today', async () => {
  await renderApp({member: await createMember()});

  expect(await screen.findByTestId('today.page')).toBeOnTheScreen();
});

test('a link to Settings shows Welcome to a signed-out visitor', async () => {
  await renderApp({path: 'settings'});

  expect(await screen.findByTestId('welcome.page')).toBeOnTheScreen();
});

test('the error boundary reports a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('getTimeZone failed');
  const services = createTestServices();
  services.locale.getTimeZone = () => {
    throw error;
  };

  await renderApp({member: await createMember(), services});

  expect(await screen.findByTestId('errorFallback')).toBeOnTheScreen();
  expect(services.crashReporter.errors).toContain(error);
});
