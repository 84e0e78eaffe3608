// The pages that the account's state selects. No link leads to them.
import {screen} from '@testing-library/react-native';

import {createMember} from '../../dev/seed/members.mjs';
import {pressButton} from '../support/accountActions';
import {disconnectPhone} from '../support/network';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';

test.each([
  ['consent.page', {consent: null, onboardedAt: null}],
  ['accountSuspended.page', {isSuspended: true}],
  ['accountDeleted.page', {isDeleted: true}],
])('%s renders without an error', async (testID, user) => {
  const {crashReporter} = await renderApp({member: await createMember({user})});

  expect(await screen.findByTestId(testID)).toBeOnTheScreen();
  expect(crashReporter.errors).toEqual([]);
});

test('every onboarding step renders without an error', async () => {
  const {crashReporter} = await renderApp({
    member: await createMember({user: {onboardedAt: null}}),
  });

  await screen.findByText('What’s your name?');
  await pressButton('Continue');
  await screen.findByText('Shape your day');
  await pressButton('Continue');

  expect(await screen.findByText('Find your Theme')).toBeOnTheScreen();
  expect(crashReporter.errors).toEqual([]);
});

test('firstPull.page renders on an offline device without records', async () => {
  const services = createTestServices();
  await disconnectPhone(services);

  await renderApp({member: await createMember(), services});

  expect(await screen.findByTestId('firstPull.page')).toBeOnTheScreen();
});

test('updateRequired.page renders for storage from a newer version', async () => {
  const member = await createMember();
  const services = createTestServices();
  await services
    .openStorage(`account-${member.uid}`)
    .setItem('storageVersion', '999');

  await renderApp({member, services});

  expect(await screen.findByTestId('updateRequired.page')).toBeOnTheScreen();
});
