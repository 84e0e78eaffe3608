import {screen, userEvent} from '@testing-library/react-native';

import {createMember} from '../../dev/seed/members.mjs';
import {createPlanRecord} from '../../dev/seed/readingPlanRecords.mjs';
import {fillField, pressButton} from '../support/accountActions';
import {TODAY} from '../support/readingPlans';
import {renderApp} from '../support/renderApp';
import {createTestServices} from '../support/services';

const DETAIL_PATH = 'reading-plans/plan1';

async function renderPlan(definition, {user, ...options} = {}) {
  const member = await createMember({
    user,
    records: {readingPlans: [createPlanRecord(TODAY, definition)]},
  });
  return renderApp({member, ...options});
}

test('Today shows the reading without loading Bible text', async () => {
  const readBook = jest.fn();

  await renderPlan({}, {services: createTestServices({bibleText: {readBook}})});
  await screen.findByText('Mark 1');

  expect(readBook).not.toHaveBeenCalled();
});

test('with hidesCompleted, Undo returns a checked reading to Today', async () => {
  await renderPlan({}, {user: {hidesCompleted: true}});
  await userEvent.press(await screen.findByLabelText('Mark 1, read'));

  await pressButton('Undo');

  expect(
    await screen.findByRole('checkbox', {name: 'Mark 1, read', checked: false}),
  ).toBeOnTheScreen();
});

test('an unread past day shows no date', async () => {
  await renderPlan({ageDays: 3}, {path: DETAIL_PATH});

  expect(await screen.findByTestId('planDetail.day.1')).toHaveTextContent(
    'Mark 1Day 1',
  );
});

test('marking earlier days rejects a day past the end', async () => {
  await renderPlan({ageDays: 3}, {path: DETAIL_PATH});
  await pressButton('More options');
  await pressButton(/Mark earlier days read/);
  await fillField('Read through day', '17');

  await pressButton('Mark as read');

  expect(
    await screen.findByText('Enter a day from 1 to 16.'),
  ).toBeOnTheScreen();
});

test('Undo clears only the days that were marked together', async () => {
  await renderPlan({ageDays: 4, readCount: 1}, {path: DETAIL_PATH});
  await pressButton('More options');
  await pressButton(/Mark earlier days read/);
  await pressButton('Mark 3 days read');
  await screen.findByText('4 of 16 days read');

  await pressButton('Undo');

  expect(await screen.findByText('1 of 16 days read')).toBeOnTheScreen();
});

test('Undo restores the days that were spread out', async () => {
  await renderPlan({ageDays: 3}, {path: DETAIL_PATH});
  await pressButton(/Adjust the plan/);
  await pressButton(/Spread them out/);
  await screen.findByText('0 of 13 days read');

  await pressButton('Undo');

  expect(await screen.findByText('0 of 16 days read')).toBeOnTheScreen();
});

test('closing the rename sheet asks before discarding a typed name', async () => {
  await renderPlan({}, {path: DETAIL_PATH});
  await pressButton('More options');
  await pressButton(/Rename/);
  await fillField('Name', 'Lent');

  await userEvent.press(
    screen.getByTestId('planDetail.renameSheet.closeButton'),
  );
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Lent')).toBeOnTheScreen();
});

test('the editor explains a length that is too short', async () => {
  await renderPlan({}, {path: 'reading-plans/new?kind=wholeBible'});
  await fillField('Length in days', '7');

  await pressButton('Start this plan');

  expect(await screen.findByText(/over three hours/)).toBeOnTheScreen();
});

test('a link to an unknown day shows the unavailable state', async () => {
  await renderPlan({}, {path: `${DETAIL_PATH}/unknown`});

  expect(
    await screen.findByTestId('readingPlans.unavailable'),
  ).toBeOnTheScreen();
});
