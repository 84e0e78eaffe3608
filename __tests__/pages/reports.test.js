import {fireEvent, screen} from '@testing-library/react-native';

import {createMember} from '../../dev/seed/members.mjs';
import {fillField, pressButton} from '../support/accountActions';
import {renderApp} from '../support/renderApp';

beforeEach(async () => {
  const [member, other] = await Promise.all([
    createMember(),
    createMember({profile: true}),
  ]);
  await renderApp({member, path: `profiles/${other.uid}`});
  await pressButton('Report');
});

test('a report needs a reason', async () => {
  await pressButton('Send report');

  expect(
    await screen.findByText('Choose the reason that fits best.'),
  ).toBeOnTheScreen();
});

test('closing the sheet asks before it discards a note', async () => {
  await fillField('Anything to add? (optional)', 'Asked me for money');

  fireEvent.press(screen.getByTestId('report.closeButton'));

  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});

test('a report from outside a group goes to the operator', async () => {
  fireEvent.press(await screen.findByText('Spam or a scam'));

  await pressButton('Send report');

  expect(
    await screen.findByText(/went to the Streamside team/),
  ).toBeOnTheScreen();
});
