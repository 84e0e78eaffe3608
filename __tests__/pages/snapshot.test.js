import {fireEvent, screen} from '@testing-library/react-native';

import {openLocalStore} from '../../data/sync/localStore';
import {createFakeClock} from '../../dev/fakes/clock';
import {createMember, createOnboardedUser} from '../../dev/seed/members.mjs';
import {createSampleRecords} from '../../dev/seed/snapshot.sample.mjs';
import {translate} from '../../logic/localization/translate';
// Routes load lazily, and a first transform could exceed the findBy timeout.
import '../../pages/snapshot/history/SnapshotHistoryPage';
import '../../pages/snapshot/result/SnapshotResultPage';
import {disconnectPhone, reconnectPhone} from '../support/network';
import {HABIT_FIELDS} from '../support/records';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';
import {saveAnswers} from '../support/snapshot';

const SAMPLE_RECORDS = createSampleRecords({now: createFakeClock().getNow()});
const LATEST_RESULT_PATH = 'snapshot/results/sampleResult2';

/** Returns a new member's phone, with a draft of `answerCount` answers. */
async function createPhone(answerCount) {
  const member = await createMember();
  const services = createTestServices();
  const storage = services.openStorage(`account-${member.uid}`);
  const store = await openLocalStore({storage, clock: services.clock});
  await store.saveRecord('users', member.uid, createOnboardedUser());
  await saveAnswers(store, answerCount);
  return {member, services, storage};
}

async function renderStatement(answerCount) {
  const phone = await createPhone(answerCount);
  await renderApp({...phone, path: 'snapshot'});
  await screen.findByTestId('snapshot.page');
  return phone;
}

async function renderWithRecords(path, records = SAMPLE_RECORDS) {
  await renderApp({member: await createMember({records}), path});
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}));
}

describe('statements', () => {
  test('a double tap advances by one statement', async () => {
    await renderStatement(0);

    fireEvent.press(screen.getByRole('radio', {name: 'Often'}));
    fireEvent.press(screen.getByRole('radio', {name: 'Often'}));

    expect(await screen.findByText('2 of 24')).toBeVisible();
    expect(screen.queryByRole('radio', {checked: true})).toBeNull();
  });

  test('Previous shows the saved answer', async () => {
    await renderStatement(6);

    await pressControl('button', 'Previous');

    expect(await screen.findByText('6 of 24')).toBeVisible();
    expect(screen.getByRole('radio', {name: 'Sometimes'})).toBeChecked();
  });

  test('Next stops at the first unanswered statement', async () => {
    await renderStatement(6);
    await pressControl('button', 'Previous');

    await pressControl('button', 'Next');

    expect(await screen.findByText('7 of 24')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Next'})).toBeNull();
  });

  test('a failed save is shown and does not advance', async () => {
    const {storage} = await renderStatement(6);
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('ENOSPC'));

    await pressControl('radio', 'Often');

    expect(
      await screen.findByText(translate('navigation.writeFailed')),
    ).toBeOnTheScreen();
    expect(screen.getByText('7 of 24')).toBeVisible();
  });

  test('submission is disabled without the last answer', async () => {
    await renderStatement(23);

    expect(screen.getByRole('button', {name: 'See my result'})).toBeDisabled();
  });
});

describe('result', () => {
  test('the accessible name of the diamond has the current and previous scores', async () => {
    await renderWithRecords(LATEST_RESULT_PATH);

    expect(
      await screen.findByRole('img', {
        name: /Prayer 38, previously 25\. Bible reading 81, previously 56/,
      }),
    ).toBeVisible();
  });

  test('a tied discipline can be chosen as the Theme', async () => {
    await renderStatement(24);
    await pressControl('button', 'See my result');

    await pressControl('radio', 'Serving');

    expect(
      await screen.findByRole('heading', {name: 'Love in Deed'}),
    ).toBeOnTheScreen();
  });

  test('a habit that the member already has is not offered again', async () => {
    const habits = [
      {...HABIT_FIELDS, id: 'habit1', name: 'Five quiet minutes'},
    ];

    await renderWithRecords(LATEST_RESULT_PATH, {...SAMPLE_RECORDS, habits});

    expect(
      await screen.findByRole('button', {
        name: 'Open habit: Five quiet minutes',
      }),
    ).toBeVisible();
  });

  test('a Theme that is missing offline appears after reconnecting', async () => {
    const phone = await createPhone(24);
    await disconnectPhone(phone.services);
    await renderApp({...phone, path: 'snapshot'});
    await pressControl('button', 'See my result');
    await screen.findByText(/verse will arrive when you reconnect/);
    await screen.findByRole('button', {name: 'Add a habit for Prayer'});

    await reconnectPhone(phone.services);

    expect(
      await screen.findByRole('heading', {name: 'Be Still'}),
    ).toBeOnTheScreen();
  });

  test('an unknown resultId shows the unavailable state', async () => {
    await renderWithRecords('snapshot/results/unknown');

    expect(await screen.findByText('This is no longer here')).toBeVisible();
  });
});

describe('history', () => {
  test('the trend follows the chosen discipline', async () => {
    await renderWithRecords('snapshot/history');
    fireEvent(await screen.findByTestId('snapshotHistory.chart'), 'layout', {
      nativeEvent: {layout: {width: 326}},
    });

    await pressControl('radio', 'Bible');

    expect(
      screen.getByRole('img', {
        name: 'Bible over 3 Snapshots: from 38 on July 20, 2026 to 81 on January 19.',
      }),
    ).toBeOnTheScreen();
  });

  test('a row opens its result', async () => {
    await renderWithRecords('snapshot/history');

    await pressControl('button', /^July 20, 2026/);

    expect(
      await screen.findByText('Your Theme then · Journaling'),
    ).toBeOnTheScreen();
  });

  test('before the first pull, an offline phone does not show the empty state', async () => {
    const phone = await createPhone(0);
    await disconnectPhone(phone.services);

    await renderApp({...phone, path: 'snapshot/history'});

    expect(
      await screen.findByText(/earlier Snapshots will appear/),
    ).toBeVisible();
  });
});
