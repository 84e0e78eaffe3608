import {randomUUID} from 'node:crypto';

import {screen, waitFor} from '@testing-library/react-native';

import {createFakeGoogleSignIn} from '../../../dev/fakes/googleSignIn';
import {createMember, TEST_PASSWORD} from '../../../dev/seed/members.mjs';
import {unavailableGoogleSignIn} from '../../../services/unavailableGoogleSignIn';
import {
  expectServerUser,
  fillField,
  giveConsent,
  pressButton,
} from '../../support/accountActions';
import {listAuthEmails} from '../../support/authEmails';
import {renderApp} from '../../support/renderApp';
import {createTestServices} from '../../support/services';

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function submitSignIn({email, password}) {
  await renderApp({path: 'sign-in'});
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

async function submitSignUp(email) {
  const services = await renderApp({path: 'sign-up'});
  await fillField('Email', email);
  await fillField('Password', TEST_PASSWORD);
  await giveConsent();
  await pressButton('Create account');
  return services;
}

async function submitPasswordReset(email) {
  const services = await renderApp({path: 'sign-in'});
  await fillField('Email', email);
  await pressButton('Forgot your password?');
  await pressButton('Send reset link');
  return services;
}

function renderWithGoogle(googleSignIn) {
  return renderApp({services: createTestServices({googleSignIn})});
}

test('an email with spaces and capitals signs in', async () => {
  const {email, password} = await createMember();

  await submitSignIn({email: ` ${email.toUpperCase()} `, password});

  expect(await screen.findByTestId('today.page')).toBeOnTheScreen();
});

test('a wrong password shows inline and keeps the form', async () => {
  const {email} = await createMember();

  await submitSignIn({email, password: 'incorrect'});

  expect(await screen.findByRole('alert')).toHaveTextContent(/don’t match/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('sign-up records createdAt and consent', async () => {
  const services = await submitSignUp(createEmail());

  const now = services.clock.getNow();
  await expectServerUser(services, {
    createdAt: now,
    consent: {
      termsVersion: 1,
      acceptedAt: now,
      isAge13OrOver: true,
      allowsFaithData: true,
    },
  });
});

test('sign-up with a registered email says that it has an account', async () => {
  await submitSignUp((await createMember()).email);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /already has an account/,
  );
});

test('a password reset is sent to the email typed at sign-in', async () => {
  const {email} = await createMember();

  await submitPasswordReset(email);

  await screen.findByText('Check your email');
  await waitFor(async () =>
    expect(await listAuthEmails()).toContainEqual(
      expect.objectContaining({email, requestType: 'PASSWORD_RESET'}),
    ),
  );
});

test('a password reset does not reveal that an email is unknown', async () => {
  await submitPasswordReset(createEmail());

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('a new Google member gives consent, then onboards with the Google name', async () => {
  await renderWithGoogle(
    createFakeGoogleSignIn({email: createEmail(), name: 'Grace Okafor'}),
  );
  await pressButton('Continue with Google');

  await giveConsent();
  await pressButton('Agree and continue');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(
    'Grace Okafor',
  );
});

test('a cancelled Google sign-in shows no error', async () => {
  await renderWithGoogle({isAvailable: true, getIdToken: async () => null});

  await pressButton('Continue with Google');

  await screen.findByRole('button', {name: /Google/, busy: false});
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed Google sign-in shows an error', async () => {
  await renderWithGoogle({
    isAvailable: true,
    getIdToken: () => Promise.reject(new Error('No Play services')),
  });

  await pressButton('Continue with Google');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /could not sign you in with Google/,
  );
});

test('Welcome omits Google where it is unavailable', async () => {
  await renderWithGoogle(unavailableGoogleSignIn);

  await screen.findByTestId('welcome.page');
  expect(screen.queryByText('Continue with Google')).toBeNull();
});
