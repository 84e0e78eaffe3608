import {MAX_QUESTION_LENGTH} from '@streamside/functions/domain/assistant';
import {screen, userEvent} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createAssistantMember} from '../../dev/seed/assistant.mjs';
import {fillField, pressButton} from '../support/accountActions';
import {renderApp} from '../support/renderApp';

async function openAssistant({path = 'assistant', ...options} = {}) {
  await renderApp({member: await createAssistantMember(options), path});
  await screen.findByTestId('assistant.allowance');
}

test('a suggestion fills the input', async () => {
  await openAssistant();

  await pressButton(/Why do Christians fast/);

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(
    'Why do Christians fast?',
  );
});

test('a question over the limit cannot be sent', async () => {
  await openAssistant();

  await fillField('Your question', 'a'.repeat(MAX_QUESTION_LENGTH + 2));

  expect(screen.getByText(/2 characters too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('at zero allowance, a prayer about self-harm leads to a helpline call', async () => {
  Linking.openURL.mockResolvedValue();
  await openAssistant({
    used: 10,
    path: 'assistant?prayerText=I%20want%20to%20die',
  });

  await userEvent.press(screen.getByTestId('assistant.helpPrompt'));
  await userEvent.press(await screen.findByText('Call 988'));

  expect(Linking.openURL).toHaveBeenCalledWith('tel:988');
});

test('leaving with a typed question asks first', async () => {
  await openAssistant();
  await fillField('Your question', 'Who was Ruth?');

  await pressButton('Back');

  expect(await screen.findByText('Discard your question?')).toBeOnTheScreen();
});
