// The full-screen views that an action opens. No link leads to them.
import {screen, waitFor, within} from '@testing-library/react-native';

import {createMember} from '../../dev/seed/members.mjs';
import {fillField, pressButton} from '../support/accountActions';
import {createPhotoSource, createVideoSource} from '../support/media';
import {renderApp} from '../support/renderApp';

async function renderJournalEditor() {
  return renderApp({member: await createMember(), path: 'journal/edit'});
}

test('changeResult.page renders after a password change', async () => {
  const member = await createMember();
  const {crashReporter} = await renderApp({member, path: 'settings/password'});
  await fillField('Current password', member.password);
  await fillField('New password', `${member.password}-changed`);

  await pressButton('Change password');

  expect(await screen.findByTestId('changeResult.page')).toBeOnTheScreen();
  expect(crashReporter.errors).toEqual([]);
});

test.each([
  ['photo', createPhotoSource, 'Photo'],
  ['video', createVideoSource, /^Video, /],
])('mediaViewer renders a %s', async (_kind, createSource, label) => {
  const {crashReporter, files, media} = await renderJournalEditor();
  media.pickedSources = [createSource(files)];
  await pressButton('Photos');

  await pressButton(label);

  const viewer = within(await screen.findByTestId('mediaViewer'));
  await waitFor(() => expect(viewer.queryByLabelText('Loading')).toBeNull());
  expect(crashReporter.errors).toEqual([]);
});

test('camera renders without an error', async () => {
  const {crashReporter} = await renderJournalEditor();

  await pressButton('Camera');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  expect(crashReporter.errors).toEqual([]);
});
