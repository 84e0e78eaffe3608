import {fireEvent, screen} from '@testing-library/react-native';

import {createMember} from '../../../dev/seed/members.mjs';
import * as consentPageModule from '../../../pages/onboarding/ConsentPage';
import * as onboardingPageModule from '../../../pages/onboarding/OnboardingPage';
import {
  expectServerUser,
  fillField,
  pressButton,
} from '../../support/accountActions';
import {disconnectPhone, reconnectPhone} from '../../support/network';
import {renderApp} from '../../support/renderApp';
import {createTestServices} from '../../support/services';

async function renderOnboarding() {
  return renderApp({
    member: await createMember({user: {displayName: '', onboardedAt: null}}),
  });
}

afterEach(() => jest.restoreAllMocks());

test('onboarding saves the name, the detected time zone and the reminder time', async () => {
  const services = await renderOnboarding();

  await fillField('Name', ' Ana Ruiz ');
  await pressButton('Continue');
  fireEvent(await screen.findByTestId('reminderTime'), 'change', '06:30');
  await pressButton('Continue');
  fireEvent.press(await screen.findByRole('button', {name: 'Skip for now'}));

  await expectServerUser(services, {
    displayName: 'Ana Ruiz',
    timeZone: 'America/Chicago',
    isTimeZoneAutomatic: true,
    morningReminderTime: '06:30',
    onboardedAt: services.clock.getNow(),
  });
});

test('onboarding requires a name', async () => {
  await renderOnboarding();

  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Enter your name.',
  );
});

test('going back a step keeps the typed name', async () => {
  await renderOnboarding();
  await fillField('Name', 'Ana');
  await pressButton('Continue');

  await pressButton('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ana');
});

test('a second device renders neither consent nor onboarding on its way to Today', async () => {
  const consentPage = jest.spyOn(consentPageModule, 'ConsentPage');
  const onboardingPage = jest.spyOn(onboardingPageModule, 'OnboardingPage');

  await renderApp({member: await createMember()});

  await screen.findByTestId('today.page');
  expect(consentPage).not.toHaveBeenCalled();
  expect(onboardingPage).not.toHaveBeenCalled();
});

test('an offline second device continues to Today when it reconnects', async () => {
  const services = createTestServices();
  await disconnectPhone(services);
  await renderApp({member: await createMember(), services});
  await screen.findByText(/needs a connection once/);

  await reconnectPhone(services);

  expect(await screen.findByTestId('today.page')).toBeOnTheScreen();
});
