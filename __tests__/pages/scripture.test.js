import {fireEvent, screen} from '@testing-library/react-native';
import {Linking, Share} from 'react-native';

import {createMember} from '../../dev/seed/members.mjs';
import {pressButton} from '../support/accountActions';
import {renderApp} from '../support/renderApp';

async function runVerseAction(name, user) {
  await renderApp({
    member: await createMember({user}),
    path: 'bible?osis=Ps.23',
  });
  fireEvent.press(await screen.findByRole('link', {name: /is my shepherd/}));
  await pressButton(name);
}

test('Share passes the verse and its reference to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});

  await runVerseAction('Share');

  expect(share).toHaveBeenCalledWith({
    message: 'Yahweh is my shepherd: I shall lack nothing.\nPsalm 23:1 (WEB)',
  });
});

test('Bible app opens the verse in the configured app', async () => {
  await runVerseAction('Bible app', {bibleApp: 'oliveTree'});

  expect(Linking.openURL).toHaveBeenLastCalledWith('olivetree://bible/19.23.1');
});

test('a Bible app that is not installed is reported', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await runVerseAction('Bible app', {bibleApp: 'oliveTree'});

  expect(
    await screen.findByText(/could not open Olive Tree/),
  ).toBeOnTheScreen();
});
