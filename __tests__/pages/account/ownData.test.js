import {randomUUID} from 'node:crypto';

import {act, screen, waitFor} from '@testing-library/react-native';

import {createFakeGoogleSignIn} from '../../../dev/fakes/googleSignIn';
import {adminAuth} from '../../../dev/seed/admin.mjs';
import {createMember} from '../../../dev/seed/members.mjs';
import {fillField, pressButton} from '../../support/accountActions';
import {listAuthEmails} from '../../support/authEmails';
import {renderApp} from '../../support/renderApp';
import {createTestServices} from '../../support/services';

function createUniqueGoogleSignIn() {
  return createFakeGoogleSignIn({email: `${randomUUID()}@example.com`});
}

/** Signs up with Google and opens the deletion sheet from the consent page. */
async function openGoogleDeletion() {
  const services = await renderApp({
    services: createTestServices({googleSignIn: createUniqueGoogleSignIn()}),
  });
  await pressButton('Continue with Google');
  await pressButton('Delete account');
  return {services, userId: services.backend.auth.currentUser.uid};
}

async function openConfirmationLink(newEmail) {
  const emails = await listAuthEmails();
  await fetch(emails.find((email) => email.newEmail === newEmail).oobLink);
}

function expectAuthUser(userId, expectedFields) {
  return waitFor(async () =>
    expect(await adminAuth.getUser(userId)).toMatchObject(expectedFields),
  );
}

test('deletion with Google erases the local records', async () => {
  const {services, userId} = await openGoogleDeletion();

  await pressButton('Confirm with Google and delete');

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
  await waitFor(() => expect(services.backend.auth.currentUser).toBeNull());
  expect(await services.openStorage(`account-${userId}`).getAllKeys()).toEqual(
    [],
  );
});

test('a different Google account deletes nothing', async () => {
  const {services, userId} = await openGoogleDeletion();
  Object.assign(services.googleSignIn, createUniqueGoogleSignIn());

  await pressButton('Confirm with Google and delete');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /different Google account/,
  );
  await expectAuthUser(userId, {disabled: false});
});

test('the email changes when the link sent to the new address is opened', async () => {
  const member = await createMember();
  const newEmail = `${randomUUID()}@example.com`;
  await renderApp({member, path: 'settings/email'});
  await fillField('New email', ` ${newEmail.toUpperCase()} `);
  await fillField('Current password', member.password);
  await pressButton('Send confirmation link');
  await screen.findByText('Check your email');
  await expectAuthUser(member.uid, {email: member.email});

  await act(() => openConfirmationLink(newEmail));

  await expectAuthUser(member.uid, {email: newEmail});
});
