import {screen} from '@testing-library/react-native';

import {createMember} from '../../../dev/seed/members.mjs';
import {fillField, pressButton} from '../../support/accountActions';
import {renderApp} from '../../support/renderApp';

async function startReminder(title) {
  await renderApp({member: await createMember(), path: 'reminders'});
  await pressButton('Add a reminder');
  await fillField('Title', title);
}

test.each([
  ['Use 120 characters or fewer.', 'a'.repeat(121)],
  ['Give your reminder a title.', '   '],
])(
  'an invalid title is kept and shows "%s"',
  async (expectedMessage, title) => {
    await startReminder(title);

    await pressButton('Add reminder');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Title')).toHaveProp('value', title);
  },
);

test('closing the editor asks before discarding a typed title', async () => {
  await startReminder('Call Grandma');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
