import {tapButton} from './account';
import {signInAt} from './signIn';

export async function openChat(page, member, conversationId) {
  await signInAt(page, member, `/messages/${conversationId}`);
}

export function getMessageInput(page) {
  return page.getByRole('textbox', {name: 'Message'});
}

export async function sendText(page, text) {
  await getMessageInput(page).fill(text);
  await tapButton(page, 'Send');
}

/** Returns the bubble whose whole text is `text`. */
export function getBubble(page, text) {
  return page
    .getByTestId('chat.list')
    .getByRole('button', {name: text, exact: true});
}

export async function selectMessageAction(page, text, actionLabel) {
  await getBubble(page, text).tap();
  await tapButton(page.getByTestId('chat.actions'), actionLabel);
}
