import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Share} from 'react-native';

import {createNamedMember} from '../../dev/seed/groupMembers.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {
  createTestBlock,
  createTestFriendship,
} from '../../dev/seed/profiles.mjs';
import {
  expectServerUser,
  fillField,
  pressButton,
} from '../support/accountActions';
import {renderApp} from '../support/renderApp';

async function turnOnFindable() {
  fireEvent(await screen.findByTestId('findableSwitch'), 'valueChange', true);
}

test('the handle field starts empty', async () => {
  await renderApp({member: await createMember(), path: 'friends'});

  expect(await screen.findByLabelText('Handle')).toHaveDisplayValue('');
});

test('a taken handle is reported beside its field', async () => {
  const {handle} = await createNamedMember('José');
  await renderApp({member: await createMember(), path: 'friends'});

  await fillField('Handle', handle);
  await pressButton('Continue');

  expect(
    await screen.findByTestId('profileEditor.handle.error'),
  ).toHaveTextContent(/That handle is taken/);
});

test('onboarding saves the findable choice', async () => {
  const services = await renderApp({
    member: await createMember({user: {onboardedAt: null}}),
  });

  await turnOnFindable();
  await pressButton('Continue');
  await pressButton('Continue');
  fireEvent.press(await screen.findByRole('button', {name: 'Skip for now'}));

  await expectServerUser(services, {isFindable: true});
});

test('a findable choice made offline is published after reconnecting', async () => {
  const services = await renderApp({
    member: await createNamedMember('Ana'),
    path: 'friends',
  });
  await screen.findByTestId('friends.empty');
  act(() => services.network.setIsOnline(false));
  await turnOnFindable();
  await screen.findByText('Anyone on Streamside can search for your name.');

  act(() => services.network.setIsOnline(true));

  await expectServerUser(services, {profile: {isFindable: true}});
});

test('the shared link has the member’s handle', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const member = await createNamedMember('Ana');
  await renderApp({member, path: 'friends'});

  await pressButton('Share my link');

  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`streamside://people/${member.handle}`),
  });
});

test.each([
  ['blocks', (ownId, friendId) => ({userId: ownId, otherId: friendId})],
  ['is blocked by', (ownId, friendId) => ({userId: friendId, otherId: ownId})],
])(
  'a member who %s a friend no longer sees them in Friends',
  async (_direction, getPair) => {
    const [member, friend] = await Promise.all([
      createNamedMember('Ana'),
      createNamedMember('José'),
    ]);
    const pair = getPair(member.uid, friend.uid);
    await createTestFriendship(pair);
    await renderApp({member, path: 'friends'});
    await screen.findByText('José');

    await act(() => createTestBlock(pair));

    await waitFor(() =>
      expect(screen.queryByText('José')).not.toBeOnTheScreen(),
    );
  },
);

test('Settings explains a name that the profanity filter withheld', async () => {
  await renderApp({member: await createNamedMember('Ana'), path: 'settings'});
  fireEvent.press(await screen.findByTestId('settings.name'));

  await fillField('Name', 'Shit');
  await pressButton('Save');

  expect(await screen.findByText(/they still see “Ana”/)).toBeOnTheScreen();
});
