import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';

import {adminFirestore} from '../../dev/seed/admin.mjs';

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function giveConsent() {
  for (const checkbox of await screen.findAllByRole('checkbox')) {
    await userEvent.press(checkbox);
  }
}

/** Waits until the server's document of the signed-in user has `expectedFields`. */
export function expectServerUser(services, expectedFields) {
  return waitFor(async () => {
    const {uid} = services.backend.auth.currentUser;
    const snapshot = await adminFirestore.doc(`users/${uid}`).get();
    expect(snapshot.data()).toMatchObject(expectedFields);
  });
}
