import {MAX_UPDATE_COUNT} from '@streamside/functions/domain/prayerRequests';
import {fireEvent, screen} from '@testing-library/react-native';

import {createFakeClock} from '../../../dev/fakes/clock';
import {createPrayerMember} from '../../../dev/seed/prayerMember.mjs';
import {fillField, pressButton} from '../../support/accountActions';
import {renderApp} from '../../support/renderApp';

const UPDATE = {text: 'Delayed', createdAt: Date.parse('2027-01-10T18:00Z')};

async function renderPrayer(path, definitions = []) {
  const now = createFakeClock().getNow();
  return renderApp({
    member: await createPrayerMember(definitions, {now}),
    path,
  });
}

describe('editor', () => {
  test.each([
    ['121 characters', 'a'.repeat(121), /Use 120 characters or fewer/],
    ['spaces only', '   ', 'Give your request a title.'],
  ])(
    'a title of %s shows an error and keeps the input',
    async (_name, title, expectedError) => {
      await renderPrayer('prayer/edit?details=Monday');
      await fillField('Title', title);

      await pressButton('Add request');

      expect(await screen.findByText(expectedError)).toBeOnTheScreen();
      expect(screen.getByLabelText('Title')).toHaveProp('value', title);
      expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue(
        'Monday',
      );
    },
  );

  test('an edited title shows on the detail page', async () => {
    await renderPrayer('prayer/request1', [{}]);
    await pressButton('Edit request');
    await fillField('Title', 'Recovery');

    await pressButton('Save');

    expect(
      await screen.findByRole('heading', {name: 'Recovery'}),
    ).toBeOnTheScreen();
  });

  test('closing with typed text asks before discarding it', async () => {
    await renderPrayer('prayer/request1/update', [{}]);
    await fillField('Update', 'Delayed');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('updates', () => {
  test('an edited update keeps its date', async () => {
    await renderPrayer('prayer/request1', [{updates: {update1: UPDATE}}]);
    await pressButton('Edit the update of January 10');
    await fillField('Update', 'Moved to Friday');

    await pressButton('Save');

    expect(await screen.findByText('Moved to Friday')).toBeOnTheScreen();
    expect(screen.getByText('January 10')).toBeOnTheScreen();
  });

  test('a deleted update leaves the detail page', async () => {
    await renderPrayer('prayer/request1', [{updates: {update1: UPDATE}}]);
    await pressButton('Edit the update of January 10');
    await pressButton('Delete update');

    await pressButton('Delete');

    expect(await screen.findByText(/Note what changes/)).toBeOnTheScreen();
  });

  test('a request with MAX_UPDATE_COUNT updates refuses another', async () => {
    const updates = {...Array(MAX_UPDATE_COUNT).fill(UPDATE)};

    await renderPrayer('prayer/request1/update', [{updates}]);

    expect(await screen.findByText(/up to 200 updates/)).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('the last time prayed uses the member’s time zone', async () => {
    const lastPrayedAt = Date.parse('2027-01-21T23:30-06:00');

    await renderPrayer('prayer/request1', [{lastPrayedAt}]);

    expect(await screen.findByText('Last prayed yesterday')).toBeOnTheScreen();
  });

  test.each([
    ['Reopen', {answeredAt: 1}],
    ['Move out of the archive', {status: 'archived'}],
  ])('%s makes the request open', async (buttonName, definition) => {
    await renderPrayer('prayer/request1', [definition]);

    await pressButton(buttonName);

    expect(await screen.findByText('I prayed')).toBeOnTheScreen();
  });

  test('Undo restores a deleted request', async () => {
    await renderPrayer('pray', [{}]);
    fireEvent.press(await screen.findByText('Request 1'));
    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton('Delete request');
    await screen.findByText('What is on your heart?');

    await pressButton('Undo');

    expect(
      await screen.findByTestId('pray.request.request1'),
    ).toBeOnTheScreen();
  });

  test('a link to a deleted request shows the unavailable state', async () => {
    await renderPrayer('prayer/request1', [{deletedAt: 1}]);

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});

test('restoring from Recently deleted keeps the status', async () => {
  await renderPrayer('prayer/archive', [{status: 'archived', deletedAt: 1}]);
  fireEvent.press(await screen.findByRole('radio', {name: 'Recently deleted'}));

  await pressButton('Restore Request 1');

  fireEvent.press(screen.getByRole('radio', {name: 'Archived'}));
  expect(await screen.findByText('Request 1')).toBeOnTheScreen();
});
