import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {openLocalStore} from '../../data/sync/localStore';
import {createEnrollmentRecord} from '../../dev/seed/enrollmentRecords.mjs';
import {createMember} from '../../dev/seed/members.mjs';
import {SAMPLE_VIDEO} from '../../dev/seed/sampleVideo.mjs';
import {pressButton} from '../support/accountActions';
import {CHALLENGE} from '../support/content';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';

/** Launches the app with `content` on this device only, so that no other test receives it. */
async function renderWithContent({content = {}, path, ...memberOptions}) {
  const member = await createMember(memberOptions);
  const services = createTestServices();
  const store = await openLocalStore({
    storage: services.openStorage(`account-${member.uid}`),
    clock: services.clock,
  });
  for (const [collection, records] of Object.entries(content)) {
    await store.mergeRemoteRecords(collection, records);
  }
  return renderApp({member, services, path});
}

describe('challenges', () => {
  const records = {
    challengeEnrollments: [createEnrollmentRecord(CHALLENGE, ['2027-01-19'])],
  };
  const path = `challenges/${CHALLENGE.id}`;

  test('a task recorded for yesterday opens the next one today', async () => {
    await renderWithContent({records, path});

    await pressButton('I did this yesterday');

    expect(await screen.findByText('Today · Day 3')).toBeVisible();
  });

  test('a restart uses the currently published tasks', async () => {
    const content = {challenges: [{...CHALLENGE, tasks: ['First', 'Edited']}]};
    await renderWithContent({content, records, path});

    await pressButton('Challenge options');
    await pressButton(/Restart/);
    await pressButton('Restart from day 1');

    expect(await screen.findByText('Edited')).toBeVisible();
  });

  test('a task that "Hide completed" removed from Today can be undone', async () => {
    await renderWithContent({records, user: {hidesCompleted: true}});
    fireEvent.press(await screen.findByRole('checkbox', {name: /day 2/}));
    await waitFor(() => expect(screen.queryByText('Share a meal')).toBeNull());

    await pressButton('Undo');

    expect(await screen.findByText('Share a meal')).toBeVisible();
  });
});

describe('library', () => {
  function renderItem(fields) {
    return renderWithContent({
      content: {libraryItems: [{...SAMPLE_VIDEO, id: 'item', ...fields}]},
      path: 'library/item',
    });
  }

  test('a video with an http URL has no player', async () => {
    await renderItem({url: 'http://example.com/clip.mp4'});

    expect(await screen.findByText(/address is not secure/)).toBeVisible();
    expect(screen.queryByLabelText('Play video')).toBeNull();
  });

  test('a failed video can be retried', async () => {
    await renderItem();
    await pressButton('Play video');
    fireEvent(screen.getByLabelText('Video player'), 'error');

    await pressButton('Try again');

    expect(screen.getByLabelText('Video player')).toBeVisible();
  });

  test('an article without a body loads its URL', async () => {
    await renderItem({
      type: 'article',
      body: null,
      url: 'https://example.com/a',
    });

    expect(await screen.findByLabelText(SAMPLE_VIDEO.title)).toHaveProp(
      'source',
      {uri: 'https://example.com/a'},
    );
  });

  test('a web link in an article opens in the browser', async () => {
    Linking.openURL.mockResolvedValue();
    await renderItem({type: 'article'});

    fireEvent(
      await screen.findByLabelText(SAMPLE_VIDEO.title),
      'openLink',
      'https://example.com/a',
    );

    expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/a');
  });
});
