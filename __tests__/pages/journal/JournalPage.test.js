import {fireEvent, screen} from '@testing-library/react-native';

import {getDailyPrompt} from '../../../logic/journal/prompts';
import {fillField, pressButton} from '../../support/accountActions';
import {TODAY} from '../../support/habits';
import {renderJournal} from '../../support/renderJournal';

test('an account without entries shows the empty state', async () => {
  await renderJournal('journal', {});

  expect(await screen.findByText('A quiet page is waiting')).toBeOnTheScreen();
});

test('On this day shows last year’s entry', async () => {
  await renderJournal('journal');

  expect(
    await screen.findByTestId('journal.anniversary.entry5'),
  ).toHaveTextContent(/a year ago/);
});

test('the bookmark filter hides other entries', async () => {
  await renderJournal('journal');

  await pressButton('Show bookmarks');

  expect(await screen.findByText('2 bookmarked entries')).toBeOnTheScreen();
  expect(screen.queryByText('Evening examen')).toBeNull();
});

test('search finds a word that is only in a body', async () => {
  await renderJournal('journal');
  await pressButton('Search');

  await fillField('Search your journal', 'pruning');

  expect(await screen.findByText('1 entry')).toBeOnTheScreen();
  expect(
    await screen.findByText(/Pruning is a sign of care/),
  ).toBeOnTheScreen();
});

test('today’s prompt starts an entry', async () => {
  await renderJournal('journal', {});

  fireEvent.press(await screen.findByText('Write about this'));

  expect(await screen.findByTestId('journalEditor.prompt')).toHaveTextContent(
    getDailyPrompt(TODAY).text,
    {exact: false},
  );
});

test('a restored entry returns to the timeline', async () => {
  await renderJournal('journal');
  await pressButton('Recently deleted');

  await pressButton('Restore Half a thought');
  await pressButton('Go back');

  expect(await screen.findByTestId('journal.entry.entry6')).toBeOnTheScreen();
});
